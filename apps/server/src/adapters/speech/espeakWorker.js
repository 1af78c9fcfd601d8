// A worker thread does not inherit the TypeScript loader of the main thread.
import { tsImport } from 'tsx/esm/api';

const { synthesizeMp3 } = await tsImport('./espeakSynthesizer.ts', import.meta.url);

export default synthesizeMp3;
