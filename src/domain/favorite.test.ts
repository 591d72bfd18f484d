import {normalizeLabel} from './favorite';

it('trims a label', () => {
  expect(normalizeLabel('  Office VPN \n')).toBe('Office VPN');
});

it.each(['', '   '])('treats the label "%s" as none', text => {
  expect(normalizeLabel(text)).toBeNull();
});

it.each(['a', 'ж', '家', '🎮'])('keeps 40 code points of %s', character => {
  expect(normalizeLabel(character.repeat(41))).toBe(character.repeat(40));
});
