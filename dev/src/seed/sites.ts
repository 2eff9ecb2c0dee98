const timeZone = 'Europe/London';

export const sites = {
  depot: {
    name: 'Riverside Depot',
    address: '3 Wharf Road',
    lat: 51.5,
    lng: -0.12,
    timeZone,
  },
  office: {
    name: 'Harbour House',
    address: '12 Quay Street',
    lat: 51.5045,
    lng: -0.0485,
    timeZone,
  },
  warehouse: {
    name: 'Northgate',
    address: 'Unit 7, Northgate Park',
    lat: 51.5288,
    lng: -0.12,
    timeZone,
    geofenceRadiusM: 200,
  },
  careHome: {
    name: 'Elm Lodge',
    address: '48 Elm Grove',
    lat: 51.4874,
    lng: -0.12,
    timeZone,
  },
  arena: {
    name: 'City Arena',
    address: '1 Arena Square',
    lat: 51.503,
    lng: 0.0032,
    timeZone,
    geofenceRadiusM: 300,
  },
};

export type SiteKey = keyof typeof sites;

export const checkpoints: Partial<Record<SiteKey, string[]>> = {
  depot: ['Main gate', 'Loading bay', 'Fuel store'],
  office: ['Front desk', 'Post room'],
};
