import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';

export function addClassRoutes(_router: Router, _dependencies: Dependencies): void {}
