export const en = {
  locked: {
    title: 'This line is locked',
    hint: 'Your walk is kept until you unlock it.',
  },
  expiring: {
    title: 'Go online soon to keep all 12 lines',
    hint: 'One connection confirms your purchase.',
  },
  expired: {
    title: 'Go online to reopen your lines',
    hint: 'One connection confirms your purchase.',
  },
};

export const ja: typeof en = {
  locked: {
    title: 'この路線はロック中です',
    hint: '解除すると続きから歩けます。',
  },
  expiring: {
    title: 'まもなく購入の確認が必要です',
    hint: 'ネットに一度つなぐだけで完了します。',
  },
  expired: {
    title: '購入の確認が必要です',
    hint: 'ネットに一度つなぐと、また歩けます。',
  },
};
