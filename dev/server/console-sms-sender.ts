import type { SmsSender } from '@third-exit/server/sms/sms-sender';

export const consoleSmsSender: SmsSender = {
  async sendMessage({ to, text }) {
    console.log(`SMS to ${to}: ${text}`);
  },
};
