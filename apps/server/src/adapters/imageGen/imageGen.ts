export interface ImageGen {
  /** Returns an encoded image. */
  generateImage(prompt: string): Promise<Buffer>;
}
