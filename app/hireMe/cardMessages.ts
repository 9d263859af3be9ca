export const cardMessages = {
  licence_rejected: "Your licence wasn't accepted. Send it again before you post a card.",
  card_withdrawn: 'This card was withdrawn. Post a new one instead.',
  rate_limited: "You've posted a lot of cards today. Try again tomorrow.",
};
