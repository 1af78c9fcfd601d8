import { endpoints, requireFound } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { formatJpegDataUrl } from './dataUrl';
import { uploadPhoto } from './photos';
import { getPictures, requestPicture } from './pictures';
import { findImage } from './queries';

export function addImageRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.uploadPhoto, ({ base64 }, { userId }) => uploadPhoto(dependencies, userId, base64));
  router.addRoute(endpoints.getImage, async ({ id }, { userId }) => {
    const jpeg = requireFound(await findImage(dependencies.database, userId, id));
    return { dataUrl: formatJpegDataUrl(jpeg) };
  });
  router.addRoute(endpoints.requestPicture, async (input, { userId }) => {
    await requestPicture(dependencies, userId, input);
    return {};
  });
  router.addRoute(endpoints.listPictures, (_input, { userId }) => getPictures(dependencies, userId));
}
