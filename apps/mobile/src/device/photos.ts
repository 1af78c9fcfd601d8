export type PhotoSource = 'camera' | 'library';

export type PickedPhoto = { status: 'picked'; base64: string } | { status: 'cancelled' | 'denied' };
