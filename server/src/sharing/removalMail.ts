import type { Transaction } from '../database/transaction';
import { enqueueMail } from '../mail/jobs';
import { readRecord } from '../sync/readRecords';

interface Removal {
  userId: string;
  removerId: string;
  /** Absent for a removal from the team. */
  projectName?: string;
}

/** Explains why shared work has left the user's devices. A user who left by choice gets no mail. */
export async function enqueueRemovalMail(transaction: Transaction, { userId, removerId, projectName }: Removal) {
  if (userId === removerId) return;
  const user = await readRecord(transaction, 'user', userId);
  const remover = await readRecord(transaction, 'user', removerId);
  if (!user || !remover) return;

  const isTeamRemoval = projectName === undefined;
  const heading = `${remover.displayName} removed you from ${isTeamRemoval ? 'their team' : `“${projectName}”`}`;
  await enqueueMail(transaction, {
    to: user.email,
    subject: `${heading} on Daymark`,
    heading,
    paragraphs: [
      isTeamRemoval
        ? 'Your seat has ended, and you no longer see what the team shares. Settings shows your plan now.'
        : 'The project no longer shows on your devices.',
      'Your Inbox and your private projects are still yours.',
    ],
  });
}
