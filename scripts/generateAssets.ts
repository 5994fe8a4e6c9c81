import { writeGeneratedFile, writeGeneratedModule } from './generatedFiles';
import { buildMapData } from './map/buildMapData';
import { buildMapDocument } from './map/buildMapDocument';
import { readCountries, simplifyBorder } from './map/countries';
import { buildRoadIndex } from './roads/buildRoadIndex';
import { buildRoadNetwork } from './roads/buildRoadNetwork';
import { checkRoadTables } from './roads/checkRoadTables';
import { readRoadTables } from './roads/roadTables';

const tables = readRoadTables();
checkRoadTables(tables);
const roadNetwork = buildRoadNetwork(tables);

writeGeneratedModule(
  'roadIndex',
  { name: 'RoadIndex', module: '@/lib/road/types' },
  buildRoadIndex(roadNetwork),
);
writeGeneratedModule(
  'roadNetwork',
  { name: 'RoadNetwork', module: '@/lib/road/types' },
  roadNetwork,
);
writeGeneratedModule(
  'chargedRanges',
  { name: 'ChargedRanges', module: '@/lib/road/types' },
  tables.chargedSections.map((row) => ({
    road: row.road,
    kmFrom: row.km_from,
    kmTo: row.km_to,
    chargeType: row.charge_type,
  })),
);

const countries = readCountries();
writeGeneratedModule(
  'slovakiaBorder',
  { name: 'BorderRing', module: '@/lib/geo/border' },
  simplifyBorder(countries.slovakiaRing),
);

// A rejection is unhandled on purpose: Node prints the error and exits with a non-zero code.
void buildMapData(roadNetwork, countries)
  .then(buildMapDocument)
  .then((html) => writeGeneratedFile('map.html', html));
