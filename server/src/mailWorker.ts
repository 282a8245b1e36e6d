// The entry point of the child processes that parse inbound mail.
import { worker } from 'workerpool';

import { readMailTask } from './inboundMail/mailTask';

worker({ readMailTask });
