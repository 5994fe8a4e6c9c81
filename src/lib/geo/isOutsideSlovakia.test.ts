import { roadNetwork } from '@/generated/roadNetwork';
import { getPointCoordinates } from '@/lib/road/roadPoints';
import { isOutsideSlovakia } from './isOutsideSlovakia';

const HAINBURG = { lat: 48.146, lon: 16.9 };

describe('isOutsideSlovakia', () => {
  it.each([
    ['Vienna', 48.208, 16.373],
    ['Brno', 49.195, 16.608],
    ['Budapest', 47.498, 19.04],
    ['Kraków', 50.065, 19.945],
    ['Miskolc', 48.104, 20.791],
    ['Zakopane', 49.299, 19.949],
    ['London', 51.507, -0.128],
    ['Sydney', -33.869, 151.209],
  ])('is true in %s', (_name, lat, lon) => {
    expect(isOutsideSlovakia({ lat, lon }, 20)).toBe(true);
  });

  it.each([
    ['Komárno', 47.757, 18.129],
    ['Štúrovo', 47.799, 18.718],
    ['Skalica', 48.845, 17.227],
    ['Devín', 48.174, 16.979],
    ['Slovenské Nové Mesto', 48.402, 21.672],
    ['Čierna nad Tisou', 48.417, 22.089],
  ])('is false in the border town %s', (_name, lat, lon) => {
    expect(isOutsideSlovakia({ lat, lon }, null)).toBe(false);
  });

  it.each([
    ['Kittsee', 48.074, 17.07],
    ['Rajka', 48.007, 17.174],
    ['Lanžhot', 48.69, 16.984],
    ['Komárom', 47.748, 18.12],
  ])('is false on the foreign side of the %s crossing', (_name, lat, lon) => {
    expect(isOutsideSlovakia({ lat, lon }, 0)).toBe(false);
  });

  it('is false on every RoadKm point', () => {
    const points = roadNetwork.latitudes.map((_, pointIndex) => getPointCoordinates(pointIndex));
    expect(points.filter((point) => isOutsideSlovakia(point, 0))).toEqual([]);
  });

  it('is false when the accuracy circle reaches the border', () => {
    expect(isOutsideSlovakia(HAINBURG, 50)).toBe(true);
    expect(isOutsideSlovakia(HAINBURG, 6000)).toBe(false);
  });
});
