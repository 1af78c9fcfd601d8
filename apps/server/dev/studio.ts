import type { Dependencies } from '../src/dependencies';

export async function prepareStudio(_dependencies: Dependencies, _port: number): Promise<void> {}
