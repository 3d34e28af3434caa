import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  pressButton,
  pressButtons,
  typeText,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';
import { readStoredNotes, rejectNextWrite } from '../support/storage';

const justArrived = { walks: [buildWalk({ legsDone: 1, legAgeSec: 5 })] };
const withNote = { ...justArrived, notes: { 'yamanote-1': 'Curry' } };

async function typeNote(text) {
  await pressButton('Note');
  typeText('Note', text);
}

describe('a note', () => {
  it('is added on the arrival just made', async () => {
    await renderApp(justArrived);

    await typeNote(' Curry 🍛\n');
    await pressButton('Save');

    expect(await readStoredNotes()).toEqual({ 'yamanote-1': 'Curry 🍛' });
  });

  it('is shown on its arrival', async () => {
    await renderApp(withNote);

    expect(screen.getByText('Curry')).toBeOnTheScreen();
  });

  it('is shown in the Complete state', async () => {
    await renderApp({ walks: [buildWalk({ legsDone: 29 })] });
    await pressButton('Arrived');

    await typeNote('Curry');
    await pressButton('Save');

    expect(screen.getByText('Curry')).toBeOnTheScreen();
  });

  it('is added from the Active Walk menu', async () => {
    await renderApp({ walks: [buildWalk({ legsDone: 1 })] });
    await pressButtons('More', 'Add a note for Kanda');

    typeText('Note', 'Curry');
    await pressButton('Save');

    expect(await readStoredNotes()).toEqual({ 'yamanote-1': 'Curry' });
  });

  it('is edited in Challenge Detail', async () => {
    await renderApp({ ...withNote, path: '/challenges/yamanote' });
    await pressButtons(/^Tokyo to Kanda/, 'Edit note');

    typeText('Note', 'Soba');
    await pressButton('Save');

    expect(screen.getByText('Soba')).toBeOnTheScreen();
  });

  it('is removed by saving blank text', async () => {
    await renderApp(withNote);

    await typeNote('  ');
    await pressButton('Save');

    expect(await readStoredNotes()).toEqual({});
  });

  it('can have 500 characters, each of which may be an emoji', async () => {
    await renderApp(justArrived);

    await typeNote('🐼'.repeat(500));
    await pressButton('Save');

    expect(await readStoredNotes()).toEqual({ 'yamanote-1': '🐼'.repeat(500) });
  });

  it('is not saved or truncated at 501 characters', async () => {
    await renderApp(justArrived);

    await typeNote('a'.repeat(501));
    await pressButton('Save');

    expect(
      screen.getByText('A note can have up to 500 characters.')
    ).toBeOnTheScreen();
    expect(await readStoredNotes()).toEqual({});
  });

  it('is deleted when its arrival is undone', async () => {
    await renderApp(withNote);

    await pressButtons('Undo', 'Undo and delete');

    expect(await readStoredNotes()).toEqual({});
  });

  it('is deleted by an Undo that is confirmed after the undo window', async () => {
    await renderApp(withNote);
    await pressButton('Undo');
    await advanceTime(120);

    await pressButton('Undo and delete');

    expect(await readStoredNotes()).toEqual({});
  });

  it('is deleted with its challenge', async () => {
    await renderApp({ ...withNote, path: '/challenges/yamanote' });

    await pressButtons('More', 'Delete challenge', 'Delete');

    expect(await readStoredNotes()).toEqual({});
  });
});

describe('typed text', () => {
  it('is kept after the undo window', async () => {
    await renderApp(justArrived);
    await typeNote('Curry');

    await advanceTime(120);
    await pressButton('Save');

    expect(await readStoredNotes()).toEqual({ 'yamanote-1': 'Curry' });
  });

  it('is kept after a failed save', async () => {
    await renderApp(justArrived);
    await typeNote('Curry');
    rejectNextWrite();

    await pressButtons('Save', 'Save');

    expect(await readStoredNotes()).toEqual({ 'yamanote-1': 'Curry' });
  });

  it('is not discarded without confirmation', async () => {
    await renderApp(justArrived);
    await typeNote('Curry');

    await pressButtons('Cancel', 'Keep editing');

    expect(screen.getByDisplayValue('Curry')).toBeOnTheScreen();
  });
});
