import { addDays } from 'date-fns/addDays';
import type { Job } from '../../jobs/job';
import { deleteExpiredRows, deleteUnsentPhotos } from './queries';

/** The retention of a photo that only a draft message refers to. */
const UNSENT_PHOTO_LIFETIME_DAYS = 7;

export const deleteExpiredDataJob: Job = {
  name: 'deleteExpiredData',
  schedule: '23 3 * * *',
  async run({ database, clock }) {
    await deleteExpiredRows(database, clock.now());
    await deleteUnsentPhotos(database, addDays(clock.now(), -UNSENT_PHOTO_LIFETIME_DAYS));
  },
};
