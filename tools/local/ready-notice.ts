import { functionsUrl } from '@bim/domain';
import { COMPANY_NAME, DEMO_PASSWORD, emailOf } from '../demo/company';
import type { EmulatorPlan } from '../emulators/plan';

export const readyNotice = (plan: EmulatorPlan, { appUrl, consoleUrl, dataFolder }: Record<'appUrl' | 'consoleUrl' | 'dataFolder', string>) => `
Ready.

  App            ${appUrl}
  Admin console  ${consoleUrl}
  Functions      ${functionsUrl(plan.backend)}

Sign in to the demo organisation, ${COMPANY_NAME}:

  Admin          ${emailOf('amara')}
  Member         ${emailOf('tomas')}
  Password       ${DEMO_PASSWORD}

No mail leaves this computer: invitation and reset links appear below.
The server logs to ${plan.logFile}.
Ctrl-C stops everything and keeps the data in ${dataFolder}.
`;
