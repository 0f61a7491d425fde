import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { PHONE_SIZE, setWindow } from './support/fakeSystem';
import { launchApp, restartApp } from './support/launchApp';
import { finishTransitions, runAction } from './support/time';
import { changeSystemState, pressButton, pressControl } from './support/userActions';

const LIGHT_TEXT_STYLE = { color: '#1B2420' };
const DARK_TEXT_STYLE = { color: '#E8ECE9' };
const BODY_FONT_SIZE = 17;

let services;

const getBodyText = () => screen.getByText('Export everything');

beforeEach(async () => {
  services = await launchApp();
  await pressButton('Settings');
});

describe('the theme', () => {
  it('follows the system by default', async () => {
    expect(getBodyText()).toHaveStyle(LIGHT_TEXT_STYLE);

    await changeSystemState({ colorScheme: 'dark' });
    expect(getBodyText()).toHaveStyle(DARK_TEXT_STYLE);
  });

  it('overrides the system once it is chosen', async () => {
    await changeSystemState({ colorScheme: 'dark' });
    await pressControl('radio', 'Light');

    expect(getBodyText()).toHaveStyle(LIGHT_TEXT_STYLE);
  });

  it('keeps the status bar legible', async () => {
    await pressControl('radio', 'Dark');

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  it('survives a restart', async () => {
    await pressControl('radio', 'Dark');
    await restartApp(services);
    await pressButton('Settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(getBodyText()).toHaveStyle(DARK_TEXT_STYLE);
  });
});

describe('the text scale', () => {
  it.each([
    [1, 'Largest', 1.5],
    [1.25, 'Large', 1.5],
    [1.5, 'Largest', 2],
    [3.5, 'Default', 2],
  ])('for the font scale %d and the size %s is %d', async (fontScale, sizeLabel, textScale) => {
    await runAction(() => setWindow({ ...PHONE_SIZE, fontScale }));
    await pressButton('Text size');
    await pressControl('radio', sizeLabel);
    await finishTransitions();

    expect(getBodyText()).toHaveStyle({ fontSize: BODY_FONT_SIZE * textScale });
    expect(getBodyText()).toHaveProp('allowFontScaling', false);
  });
});
