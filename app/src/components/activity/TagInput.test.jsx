import { MAX_TAG_LENGTH } from '@lapwing/shared/constants/limits.js';
import { renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { fireEvent, screen } from '@testing-library/react-native';
import { TagInput } from './TagInput.jsx';

it('limits the length of each pasted tag, not of the whole text', async () => {
  const onChange = jest.fn();
  await renderScreen(() => <TagInput label="Tags" tags={[]} onChange={onChange} />);
  const input = await screen.findByLabelText('Tags');
  const longestTag = 'x'.repeat(MAX_TAG_LENGTH);
  fireEvent.changeText(input, `race, ${longestTag}yz, hills`);
  expect(input).not.toHaveProp('maxLength');
  expect(onChange).toHaveBeenCalledWith(['race', longestTag, 'hills']);
});
