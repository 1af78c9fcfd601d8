/** The part of the web's File that expo-file-system's File also has. */
export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}
