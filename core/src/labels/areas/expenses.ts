export const expenseLabels = {
  'expense.new': 'New {expense}',
  'expense.none': 'No {expenses} yet',
  'expense.noneHint':
    'Photograph a receipt to claim back what you spent for work.',

  'expense.amount': 'Amount',
  'expense.currency': 'Currency',
  'expense.date': 'Date',
  'expense.category': 'Category',
  'expense.description': 'Description',
  'expense.descriptionHint': 'What was it for?',
  'expense.receipt': 'Receipt',

  'expense.submit': 'Submit',
  'expense.saveDraft': 'Save draft',
  'expense.deleteDraft': 'Delete draft',
  'expense.deleteDraftTitle': 'Delete this draft?',
  'expense.deleteDraftMessage': 'Its receipt is deleted with it.',
  'expense.claimAgain': 'Correct and claim again',

  'expense.status.draft': 'Draft',
  'expense.status.submitted': 'Submitted',
  'expense.status.approved': 'Approved',
  'expense.status.rejected': 'Rejected',
  'expense.status.paid': 'Paid',

  'expense.progress.queued':
    'This is saved on your phone, and is sent as soon as there is signal.',
  'expense.progress.submitted': 'Your {agency} has this, and will review it.',
  'expense.progress.approved': 'Your {agency} has agreed to pay this.',
  'expense.progress.rejected': 'Your {agency} rejected this: {{reason}}',
  'expense.progress.paid': 'Your {agency} has paid this.',

  'expense.category.travel': 'Travel',
  'expense.category.parking': 'Parking',
  'expense.category.meals': 'Meals',
  'expense.category.equipment': 'Equipment',
  'expense.category.other': 'Other',

  'invalid.amountTooSmall': 'Enter an amount above 0.',
  'invalid.amountTooLarge': 'Enter 10,000 at most.',
  'invalid.amountDecimals': 'This has too many decimals for its currency.',
  'invalid.category': 'Choose one of your {agency}’s categories.',
  'invalid.receipt': 'Add a photo or PDF of the receipt.',
};
