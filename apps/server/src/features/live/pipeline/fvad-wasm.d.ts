declare module '@echogarden/fvad-wasm' {
  interface FvadModule {
    HEAPU8: Uint8Array;
    _malloc(byteCount: number): number;
    _fvad_new(): number;
    _fvad_free(instance: number): void;
    _fvad_set_mode(instance: number, mode: number): number;
    _fvad_set_sample_rate(instance: number, sampleRate: number): number;
    _fvad_process(instance: number, framePointer: number, sampleCount: number): number;
  }

  export default function loadFvad(): Promise<FvadModule>;
}
