export const validation = {
  required: 'Fill in this field.',
  choiceRequired: 'Choose one to continue.',
  tooShort: 'Write at least {{min}} characters.',
  tooLong: 'Write at most {{max}} characters.',
  amountInvalid: 'Enter an amount, such as 150 or 149.50.',
  amountTooLow: 'The minimum is {{amount}}.',
  amountTooHigh: 'The maximum is {{amount}}.',
  phoneInvalid: 'Enter a Greek phone number with 10 digits.',
  tooSmall: 'This is below the minimum.',
  tooBig: 'This is over the maximum.',
  invalid: 'Check this field.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here will be lost.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};
