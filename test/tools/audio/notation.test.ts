import { parseChords, parsePitch, parseTokens } from '../../../tools/audio/music/notation';

describe('the score notation', () => {
  it('converts note names to MIDI pitches', () => {
    expect(['C4', 'F#5', 'Bb3'].map(parsePitch)).toEqual([60, 78, 58]);
  });

  it('keeps the previous length for a token without one', () => {
    expect(parseTokens('C4:.5 D4 E4:2', 3).tokens.map((token) => token.startBeat)).toEqual([0, 0.5, 1]);
  });

  it('extends a note across a bar line with a tie', () => {
    expect(parseTokens('C4:3 | ~:2 r:1', 3).tokens).toEqual([{ symbols: ['C4'], startBeat: 0, beatCount: 5 }]);
  });

  it('rejects a bar of the wrong length', () => {
    expect(() => parseTokens('C4:1 D4', 3)).toThrow('does not contain 3 beats');
  });

  it('divides a bar equally between its chords', () => {
    expect(parseChords('C | Am7 G/B', 4).map((chord) => chord.endBeat)).toEqual([4, 6, 8]);
  });
});
