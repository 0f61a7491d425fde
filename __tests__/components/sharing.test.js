import { screen } from '@testing-library/react-native';
import { launchGroceries } from './support/launchApp';
import { finishTransitions } from './support/time';
import { pressButton, pressControl, selectMenuItem } from './support/userActions';

const LIST_MENU = 'List actions for Groceries';

describe('Share list', () => {
  it('opens the share sheet only after the menu has gone, which would take it along', async () => {
    const { sharing } = await launchGroceries(['Milk']);
    await pressButton(LIST_MENU);
    await pressControl('menuitem', 'Share list');
    expect(screen.queryByRole('menuitem')).toBeNull();
    expect(sharing.sharedItems).toEqual([]);

    await finishTransitions();
    expect(sharing.sharedItems).toEqual([{ text: '# Groceries\n- [ ] Milk' }]);
  });

  it('reports a share sheet that fails', async () => {
    const { sharing } = await launchGroceries(['Milk']);
    sharing.shareText = () => Promise.reject(new Error('No activity handles the intent.'));
    await selectMenuItem(LIST_MENU, 'Share list');

    expect(screen.getByText('The list couldn’t be shared. Please try again.')).toBeOnTheScreen();
  });
});
