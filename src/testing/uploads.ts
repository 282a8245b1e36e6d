import type { LocalFile } from '../services/files';
import type { SimulatedDevice } from './simulatedDevice';

/** Adds a comment to `taskId` and queues the six-byte file `agenda.txt` for it. */
export async function attachTextFile(device: SimulatedDevice, taskId: string) {
  const { files } = device.services;
  files.setNextPickedFiles([{ fileName: 'agenda.txt', mime: 'text/plain', text: 'Agenda' }]);
  const [file] = (await files.pickFiles('documents')) as [LocalFile];
  const commentId = device.createRecord('comment', { taskId, body: 'See the agenda' });
  return { commentId, attachmentId: await device.workspace.uploads.enqueueUpload(commentId, file) };
}
