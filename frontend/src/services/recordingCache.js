import { PERSISTED } from '../database/queryCache';

export const recordingKeys = {
  list: [PERSISTED, 'recordings', 'list'],
  getDetail: (recordingId) => [PERSISTED, 'recordings', 'detail', recordingId],
};
