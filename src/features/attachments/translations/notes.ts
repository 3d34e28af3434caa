export const en = {
  add: 'Add a note',
  edit: 'Edit note',
  addFor: 'Add a note for {{station}}',
  editFor: 'Edit the note for {{station}}',
  field: 'Note',
  placeholder: 'What did you see on the way?',
  tooLong: 'A note can have up to {{max}} characters.',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you typed won’t be saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};

export const ja: typeof en = {
  add: 'メモを書く',
  edit: 'メモを編集',
  addFor: '{{station}}のメモを書く',
  editFor: '{{station}}のメモを編集',
  field: 'メモ',
  placeholder: '道中で見つけたものは？',
  tooLong: 'メモは{{max}}文字までです。',
  discardTitle: '変更を破棄しますか？',
  discardMessage: '入力した内容は保存されません。',
  discard: '破棄する',
  keepEditing: '編集を続ける',
};
