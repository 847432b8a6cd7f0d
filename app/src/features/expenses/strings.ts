const en = {
  title: 'Expenses',
  total: 'Total',
  expenseCount_one: '{{count}} expense',
  expenseCount_other: '{{count}} expenses',
  empty: 'No expenses in {{month}}',
  emptyHint: 'Add rent, transport and other costs to see each warehouse’s net.',
  addExpense: 'Add an expense',
  newExpense: 'New expense',
  editExpense: 'Edit expense',
  amount: 'Amount',
  category: 'Category',
  categoryPlaceholder: 'Rent, fuel…',
  date: 'Date',
  note: 'Note',
  delete: 'Delete expense',
  deleteTitle: 'Delete this expense?',
  writes: {
    createExpense: 'New expense',
    updateExpense: 'Expense edited',
    deleteExpense: 'Expense deleted',
  },
};

const tr: typeof en = {
  title: 'Giderler',
  total: 'Toplam',
  expenseCount_one: '{{count}} gider',
  expenseCount_other: '{{count}} gider',
  empty: '{{month}} için gider yok',
  emptyHint:
    'Her deponun netini görmek için kira, nakliye ve diğer masrafları ekleyin.',
  addExpense: 'Gider ekle',
  newExpense: 'Yeni gider',
  editExpense: 'Gideri düzenle',
  amount: 'Tutar',
  category: 'Kategori',
  categoryPlaceholder: 'Kira, yakıt…',
  date: 'Tarih',
  note: 'Not',
  delete: 'Gideri sil',
  deleteTitle: 'Bu gider silinsin mi?',
  writes: {
    createExpense: 'Yeni gider',
    updateExpense: 'Gider düzenleme',
    deleteExpense: 'Gider silme',
  },
};

export const expensesStrings = { en, tr };
