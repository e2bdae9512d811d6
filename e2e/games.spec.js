import { HARMONIES } from '../src/grammar/sounds.js';
import { ALL_CELLS, describeCell, explain, knownVerb } from '../src/grammar/verbs/index.js';
import { describeRow } from '../src/games/fiveLetters/marks.js';
import { markGuess, secretsIn } from '../src/games/fiveLetters/rules.js';
import { candidates } from '../src/games/harmonySort/rules.js';
import { tilesOf } from '../src/games/letterTiles.js';
import { wagonsOf } from '../src/games/suffixTrain/rules.js';
import { lineBetween, spell } from '../src/games/wordHunt/grid.js';
import { wordPool } from '../src/games/wordPool.js';
import { answerAll } from './drilling.js';
import { control, expect, openApp, press, stopClock, test } from './fixtures.js';
import { inspect } from './inspect.js';

test.use({ hasTouch: true });

const { words } = wordPool();

const buttons = (page, name) => page.getByRole('button', { name });
const labelsOf = (locator) => locator.evaluateAll((nodes) => nodes.map((node) => node.ariaLabel));
const prompt = (page) => page.getByRole('heading', { level: 2 }).textContent();
const sees = (page, text) => expect(page.getByRole('main').getByText(text)).toBeVisible();

/** Earns a token with a drill, takes up the offer and opens the game's instructions. */
async function openGame(page, title) {
  await openApp(page);
  await press(page, 'Quick drill');
  await answerAll(page, { right: 10 });
  await press(page, 'Play a mini game');
  await press(page, `${title}, 1 token`);
}

async function play(page, title) {
  await openGame(page, title);
  await control(page, 'Play · 1 token').click();
  await expect(control(page, 'Play · 1 token')).toBeHidden();
}

async function expectBest(page, score) {
  await expect(control(page, 'New best!', 'heading')).toBeVisible();
  await sees(page, new RegExp(`^${score}$`));
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function drag(page, from, to) {
  // Hovering waits out the shield against double taps, which the raw mouse would land on.
  await page.getByRole('main').hover();
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
}

async function orderedForm(page) {
  const [id] = (await prompt(page)).split(' ');
  const [order] = await labelsOf(page.getByRole('img', { name: /definite/ }));
  const cell = ALL_CELLS.find((each) => describeCell(each) === order);
  return explain(knownVerb(id), cell)[0];
}

test('Harmony Sort is played by flicks and taps, and a miss shows the right basket', async ({
  page,
}) => {
  const harmonyShown = async () => {
    const word = await prompt(page);
    return candidates(wordPool()).find(({ hu }) => hu === word).harmony;
  };
  const basket = (harmony) => buttons(page, new RegExp(`^${harmony}$`, 'i'));
  await openGame(page, 'Harmony Sort');
  await inspect(page, 'harmony-instructions');
  await press(page, 'Play without the clock · 1 token');
  await sees(page, '1 of 30');
  await inspect(page, 'harmony');

  const missed = await harmonyShown();
  await basket(missed === 'back' ? 'front' : 'back').click();
  await sees(page, `is ${missed}, as in`);
  await inspect(page, 'harmony-miss');
  await press(page, 'Next');

  let previous;
  for (let card = 2; card <= 30; card++) {
    await sees(page, new RegExp(`^${card} of 30`));
    const harmony = await harmonyShown();
    // The same basket again at once would be a double tap.
    if (harmony === previous) await page.waitForTimeout(400);
    previous = harmony;
    if (card > 12) await basket(harmony).click();
    else {
      const from = await centreOf(page.getByRole('heading', { level: 2 }));
      const across = 110 * (HARMONIES.indexOf(harmony) - 1);
      await drag(page, from, { x: from.x + across, y: from.y + 90 });
    }
  }
  await expectBest(page, 29);
  await inspect(page, 'harmony-end');
  await press(page, 'Close');
  await expect(control(page, 'Harmony Sort, 1 token, best 29')).toBeVisible();
  await inspect(page, 'games');
});

test('Pairs is played to its end from memory', async ({ page }) => {
  const card = (name) => buttons(page, new RegExp(`^${name}(:|$)`));
  async function turn(name) {
    await card(name).click();
    return (await labelsOf(card(name)))[0].replace(/^.*?: |, matched$/g, '');
  }
  await play(page, 'Pairs');

  for (const button of ['Next', 'Finish']) {
    const english = await labelsOf(buttons(page, /^English card/));
    const seen = new Map();
    const hungarians = await labelsOf(buttons(page, /^Hungarian card/));
    for (const [count, hungarian] of hungarians.entries()) {
      for (let isMatched = false; !isMatched;) {
        const shown = await turn(hungarian);
        const { en } = words.find((word) => word.hu === shown);
        const guess = seen.get(en) ?? english.pop();
        seen.set(await turn(guess), guess);
        isMatched = seen.get(en) === guess;
        await sees(page, isMatched ? /^A pair/ : /^Not a pair/);
      }
      if (button === 'Next' && count === 1) await inspect(page, 'pairs');
    }
    if (button === 'Finish') await inspect(page, 'pairs-cleared');
    await press(page, button);
  }
  await expectBest(page, '\\d+');
});

test('Suffix Train is played to its end, and a derailed train shows the form', async ({ page }) => {
  await play(page, 'Suffix Train');
  for (let train = 1; train <= 8; train++) {
    await sees(page, `Train ${train} of 8`);
    const form = await orderedForm(page);
    const wagons = wagonsOf(form);
    for (const { text, role } of train === 2 ? wagons.reverse() : wagons) {
      await control(page, `Couple ${text}, ${role}`).click();
    }
    if (train === 8) await inspect(page, 'train');
    await press(page, 'Depart');
    await sees(page, train === 2 ? `Derailed. It is ${form.text}` : /^Right/);
    if (train === 2) await inspect(page, 'train-miss');
    if (train === 7) await inspect(page, 'train-gone');
    await press(page, train < 8 ? 'Next' : 'Finish');
  }
  await expectBest(page, 305);
  await inspect(page, 'train-end');
});

test('Scramble is played to its end, with one hint', async ({ page }) => {
  const sorted = (letters) => [...letters].sort().join();
  await play(page, 'Scramble');
  for (let round = 1; round <= 8; round++) {
    await sees(page, `Word ${round} of 8`);
    const meaning = await prompt(page);
    const rack = (await labelsOf(buttons(page, /^Tile/))).map((label) => label.slice(5));
    const { hu } = words.find(
      (word) => word.en === meaning && sorted(tilesOf(word.hu)) === sorted(rack),
    );
    if (round === 8) await press(page, 'Hint');
    for (const [slot, letter] of tilesOf(hu).entries()) {
      if (round === 8 && slot === 0) continue;
      if (round === 8 && slot === 3) await inspect(page, 'scramble');
      await control(page, `Tile ${letter}`).and(page.locator(':enabled')).first().click();
    }
    await sees(page, /^Right/);
    if (round === 3) await inspect(page, 'scramble-right');
    await press(page, round < 8 ? 'Next' : 'Finish');
  }
  await expectBest(page, 44);
});

test('Five Letters is solved from its marks', async ({ page }) => {
  await play(page, 'Five Letters');
  let possible = secretsIn(words).map((word) => word.hu);
  let tries = 0;
  async function guess(text) {
    if (text === 'aeltr') {
      await buttons(page, /^x$/).click();
      for (const key of ['Backspace', ...'AELTR', 'Enter']) await page.keyboard.press(key);
    } else {
      for (const letter of text) await buttons(page, new RegExp(`^${letter}( |$)`)).click();
      if (tries === 2) await inspect(page, 'five');
      await press(page, 'Guess');
    }
    tries += 1;
    const [row] = await labelsOf(page.getByRole('img', { name: `Try ${tries}:` }));
    possible = possible.filter((word) => row.endsWith(describeRow(markGuess(text, word))));
  }

  await guess('aeltr');
  await guess('áéokn');
  const clue = await page
    .getByRole('main')
    .getByText(/^It means/)
    .textContent();
  possible = possible.filter((hu) => clue.endsWith(words.find((word) => word.hu === hu).en));
  while (await control(page, 'Finish').isHidden()) await guess(possible[0]);
  await inspect(page, 'five-found');
  await press(page, 'Finish');
  await expectBest(page, `${tries} tries`);
});

test('Word Hunt is played by drags and taps, and a hint spells a word', async ({ page }) => {
  await play(page, 'Word Hunt');
  const cells = buttons(page, /, row \d, column \d$/);
  const letters = await cells.allTextContents();
  const lines = letters.flatMap((_, from) => letters.map((_letter, to) => lineBetween(from, to)));
  const clues = await labelsOf(buttons(page, /Hint$/));
  await press(page, clues[5]);
  await sees(page, /^Look for/);

  for (const [index, clue] of clues.entries()) {
    const answers = words.filter(({ en, hu }) => clue.startsWith(`${en}, ${tilesOf(hu).length} `));
    const line = lines.find((each) => answers.some(({ hu }) => hu === spell(letters, each)));
    const [first, last] = [cells.nth(line[0]), cells.nth(line.at(-1))];
    if (index >= 3) await drag(page, await centreOf(first), await centreOf(last));
    else {
      await first.tap();
      if (index === 2) await inspect(page, 'hunt');
      await (index === 0 ? last.press('Enter') : last.tap());
    }
    await sees(page, `${index + 1} of 6 found`);
    await sees(page, /^Found/);
  }
  await inspect(page, 'hunt-cleared');
  await press(page, 'Finish');
  await expectBest(page, '\\d+');
});

test('Paprika Catch is played against the clock, then turn by turn once motion is reduced', async ({
  page,
}) => {
  const paprika = async () => control(page, (await orderedForm(page)).text);
  async function passTimeUntil(wave) {
    const stage = page.getByRole('main').getByText(new RegExp(`^${wave} of 20`));
    do await page.clock.fastForward(500);
    while (await stage.isHidden());
  }
  await page.clock.install();
  await play(page, 'Paprika Catch');
  await stopClock(page);
  await passTimeUntil(1);

  const { x } = await centreOf(await paprika());
  const field = await (await paprika()).boundingBox();
  const y = field.y + field.height + 30;
  await drag(page, { x: 195, y }, { x, y });
  await passTimeUntil(2);
  await expect(control(page, 'Score: 1', 'img')).toBeVisible();

  const { text } = await orderedForm(page);
  await page
    .locator('button[lang=hu]')
    .filter({ hasNotText: new RegExp(`^${text}$`) })
    .first()
    .click();
  await sees(page, `It is ${text}.`);
  await page.clock.resume();
  await inspect(page, 'paprika-miss');
  await press(page, 'Next');

  await stopClock(page);
  for (let wave = 3; wave < 10; wave++) {
    await passTimeUntil(wave);
    await (await paprika()).click();
  }
  await passTimeUntil(10);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await sees(page, /^Tap the right paprika\.$/);
  await page.clock.resume();
  await inspect(page, 'paprika');
  for (let wave = 10; wave <= 20; wave++) {
    await sees(page, new RegExp(`^${wave} of 20`));
    await (await paprika()).click();
    await press(page, wave < 20 ? 'Next' : 'Finish');
  }
  await expectBest(page, '\\d+');
});
