import { collectFieldErrors } from '../common/fieldErrors';
import { returnLineInputSchema } from './returns';

const VALID_LINE = {
  saleLineId: '0b0e7a52-3f0c-4c57-9d0a-6f1f1f6f2a11',
  returnedQty: 1,
  condition: 'ok',
};

test.each([
  ['returnedQty', undefined, 'required'],
  ['returnedQty', 1000, 'returned_exceeds_sent'],
  ['damagedQty', -1, 'invalid_damaged_quantity'],
  ['condition', undefined, 'required'],
])('a return line with %s %s is rejected as %s', (field, value, errorCode) => {
  const { error } = returnLineInputSchema.safeParse({
    ...VALID_LINE,
    [field]: value,
  });

  expect(collectFieldErrors(error)).toEqual({ [field]: errorCode });
});
