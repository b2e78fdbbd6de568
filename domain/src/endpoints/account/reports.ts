import { report, reportInput } from '../../schemas/account/reports';
import { endpoint } from '../endpoint';

export const sendReport = endpoint({
  method: 'POST',
  path: '/reports',
  summary:
    'Report a post, comment, review or member. While it is open, reporting again gives the same report',
  access: 'member',
  body: reportInput,
  answer: report,
});
