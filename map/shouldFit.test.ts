import type { MapContent, MapPin } from '@/lib/map/protocol';
import { shouldFit } from './shouldFit';

const firstPin: MapPin = { id: '1', lat: 48.2, lon: 17.3, icon: 'car-outline', tone: 'danger' };
const secondPin: MapPin = { ...firstPin, id: '2', lat: 49 };
const content: MapContent = { pins: [firstPin, secondPin], lines: [] };
const focusedContent: MapContent = { ...content, focus: [firstPin] };

describe('shouldFit', () => {
  it('fits the first content', () => {
    expect(shouldFit(null, content, false)).toBe(true);
  });

  it('fits a different set of pins, also after the user moved the view', () => {
    expect(shouldFit(content, { ...content, pins: [firstPin] }, true)).toBe(true);
  });

  it('ignores the order of pins', () => {
    expect(shouldFit(content, { ...content, pins: [secondPin, firstPin] }, false)).toBe(false);
  });

  it('follows a new focus', () => {
    expect(shouldFit(content, focusedContent, false)).toBe(true);
  });

  it('ignores a new focus after the user moved the view', () => {
    expect(shouldFit(content, focusedContent, true)).toBe(false);
  });
});
