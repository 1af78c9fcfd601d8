import type { MessageGroup } from '@/i18n/messageGroup';

export const images = {
  pictureThis: { en: 'Picture this', es: 'Ilustrar esto', pt: 'Ilustrar isto' },
  picture: { en: 'Memory picture', es: 'Imagen para recordar', pt: 'Imagem para memorizar' },
  queued: {
    en: 'Your picture is in the queue. You can carry on.',
    es: 'Tu imagen está en la cola. Puedes seguir.',
    pt: 'Sua imagem está na fila. Você pode continuar.',
  },
  drawing: { en: 'Drawing your picture…', es: 'Dibujando tu imagen…', pt: 'Desenhando a sua imagem…' },
  failed: {
    en: "The picture didn't come out. You weren't charged.",
    es: 'La imagen no ha salido. No se te ha descontado nada.',
    pt: 'A imagem não saiu. Nada foi descontado.',
  },
  unavailable: {
    en: "The image will show when you're connected.",
    es: 'La imagen se verá cuando tengas conexión.',
    pt: 'A imagem aparece quando houver conexão.',
  },
  addPhoto: { en: 'Add a photo', es: 'Añadir una foto', pt: 'Adicionar uma foto' },
  removePhoto: { en: 'Photo added. Remove it', es: 'Foto añadida. Quitarla', pt: 'Foto adicionada. Remover' },
  yourPhoto: { en: 'Your photo', es: 'Tu foto', pt: 'Sua foto' },
  camera: { en: 'Take a photo', es: 'Hacer una foto', pt: 'Tirar uma foto' },
  library: { en: 'Choose a photo', es: 'Elegir una foto', pt: 'Escolher uma foto' },
  cameraDenied: {
    en: "The app isn't allowed to use the camera.",
    es: 'La aplicación no tiene permiso para usar la cámara.',
    pt: 'O aplicativo não tem permissão para usar a câmera.',
  },
} satisfies MessageGroup;
