import { classSocket, endpoints, requireFound } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import { formatJpegDataUrl } from '../../images/dataUrl';
import type { ClassRouter } from '../common/classRouter';
import { findPostImage } from './queries';
import { createPost, watchClass } from './service';

export function addBoardRoutes(router: ClassRouter, dependencies: Dependencies): void {
  router.addClassCommand('author', endpoints.createPost, (input) => createPost(dependencies, input));
  router.addClassQuery('participant', endpoints.getPostImage, async (key) => {
    const jpeg = requireFound(await findPostImage(dependencies.database, key));
    return { dataUrl: formatJpegDataUrl(jpeg) };
  });
  router.addClassSocket(classSocket, (_input, participant) => watchClass(participant));
}
