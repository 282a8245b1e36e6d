/** Why an invitation cannot be used, by API error code. The app and the link's web page show the same words. */
export const INVITATION_ERROR_MESSAGES: Partial<Record<string, string>> = {
  not_found: 'We couldn’t find this invitation. Check the code in the e-mail and try again.',
  invitation_expired: 'This invitation has expired. Ask the sender for a new one.',
  invitation_used: 'This invitation has already been used.',
  invitation_declined: 'This invitation was declined. Ask the sender for a new one.',
  invitation_revoked: 'This invitation was withdrawn by the sender.',
  invitation_replaced: 'This invitation was replaced by a newer one. Use the latest e-mail.',
};
