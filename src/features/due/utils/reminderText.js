import { joinPresent } from '../../../utils/text';

/** Returns the text message that asks the customer of a Due `entry` to book the job. */
export function buildReminderText(entry, { businessName, today, formatDate }) {
  const greeting = joinPresent(
    [`Hi ${entry.firstName}`, businessName && `this is ${businessName}`],
    ', ',
  );
  const dueText = `${entry.dueDate < today ? 'was' : 'is'} due on ${formatDate(entry.dueDate)}`;
  const serviceName = entry.serviceName ?? 'next service';
  return `${greeting.replace(/\.$/, '')}. Your ${serviceName} ${dueText}. When would be a good time for me to come by?`;
}
