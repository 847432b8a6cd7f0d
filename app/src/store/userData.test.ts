import { draftsChanged } from '../storage/draftsSlice';
import { createAppStore } from './store';
import { selectUserDataIgnoringTyping, userDataLoaded } from './userData';

const DRAFT = { value: 'Top', mediaKeys: ['photo-1'] };

function selectAroundChange(draftChanges) {
  const store = createAppStore();
  store.dispatch(userDataLoaded({ writes: [], drafts: { form: DRAFT } }));
  const oldData = selectUserDataIgnoringTyping(store.getState());
  store.dispatch(draftsChanged(draftChanges));
  return { oldData, newData: selectUserDataIgnoringTyping(store.getState()) };
}

test('a keystroke keeps the selected data', () => {
  const { oldData, newData } = selectAroundChange({
    form: { value: 'Top hat', mediaKeys: ['photo-1'] },
  });

  expect(newData).toBe(oldData);
});

test('a replaced photo is selected', () => {
  const { newData } = selectAroundChange({
    form: { value: 'Top', mediaKeys: ['photo-2'] },
  });

  expect(newData.drafts.form.mediaKeys).toEqual(['photo-2']);
});

test.each([
  ['an added', { other: DRAFT }, ['form', 'other']],
  ['a deleted', { form: null }, []],
  ['a renamed', { form: null, other: DRAFT }, ['other']],
])('%s draft is selected', (_description, draftChanges, expectedKeys) => {
  const { newData } = selectAroundChange(draftChanges);

  expect(Object.keys(newData.drafts)).toEqual(expectedKeys);
});
