export const en = {
  save: 'Save a backup',
  neverSaved: 'No backup yet',
  lastSaved: 'Last exported: {{date}}',
  replacesUnreadableNotes:
    'Its notes will replace the unreadable notes on this phone.',
  restore: 'Restore from a backup',
  exportCsv: 'Export as CSV',
  nothingToExport: 'There are no walks to save yet',
  confirmTitle: 'Restore this backup?',
  confirmMessage:
    'The backup from {{date}} adds the following. Nothing on this phone is removed.',
  challenges: 'Challenges',
  notes: 'Notes',
  confirm: 'Restore',
  restored: 'Backup restored',
  nothingNew: 'Everything in this backup is already on this phone',
  notesOmitted:
    'This file has your walks but not your notes, which couldn’t be read',
};

export const ja: typeof en = {
  save: 'バックアップを保存',
  neverSaved: 'まだ保存していません',
  lastSaved: '前回の書き出し：{{date}}',
  replacesUnreadableNotes:
    'この端末の読めないメモは、バックアップのメモに置き換わります。',
  restore: 'バックアップから復元',
  exportCsv: 'CSVで書き出す',
  nothingToExport: '書き出す記録がまだありません',
  confirmTitle: '記録を復元しますか？',
  confirmMessage:
    '{{date}}のバックアップから、次の記録を追加します。この端末の記録は消えません。',
  challenges: 'チャレンジ',
  notes: 'メモ',
  confirm: '復元する',
  restored: 'バックアップを復元しました',
  nothingNew: 'このバックアップの記録は、すべてこの端末にあります',
  notesOmitted:
    'メモを読み込めないため、このファイルには歩いた記録だけが入っています',
};
