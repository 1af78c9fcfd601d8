export interface CaptureListeners {
  /** Mono samples from -1 to 1, at whatever rate the device gives. */
  onSamples: (samples: Float32Array, sampleRate: number) => void;
  /** A phone call or another app has taken the microphone. */
  onInterruption: () => void;
}

export interface Microphone {
  requestPermission(): Promise<boolean>;
  /** Captures until signal aborts, and rejects when capture cannot start. */
  captureAudio(listeners: CaptureListeners, signal: AbortSignal): Promise<void>;
}
