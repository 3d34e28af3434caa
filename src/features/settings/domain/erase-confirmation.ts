const CONFIRMATION_WORDS = ['erase', '削除'];

export function isEraseConfirmation(text: string): boolean {
  return CONFIRMATION_WORDS.includes(
    text.normalize('NFKC').trim().toLowerCase()
  );
}
