export interface SmsMessage {
  /** An E.164 number. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Rejects when the message was not accepted for delivery. */
  sendMessage(message: SmsMessage): Promise<void>;
}
