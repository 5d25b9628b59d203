import type { InfoSection } from './InfoCard';

export const PRIVACY_SECTIONS: InfoSection[] = [
  {
    icon: 'cellphone-lock',
    title: 'Stays on this phone',
    text: 'Your position, searches, settings and your lists of favorite and recent stations. There is no account, advertising or tracking.',
  },
  {
    icon: 'cloud-download-outline',
    title: 'Sent to NOAA',
    text: 'The station, dates and datum or depth of each prediction that loads, nearby stations included, and a monthly request for the station list. Like any website, NOAA sees your IP address.',
  },
  {
    icon: 'message-text-outline',
    title: 'Feedback, sent to the Fairtide team',
    text: 'Your message, its category, the time, the station if you attach one, the app version and whether the phone runs iOS or Android.',
  },
  {
    icon: 'bug-outline',
    title: 'Crash reports, sent automatically',
    text: 'The Fairtide team gets the time, app version, platform, error message and where in the code it happened. Never your position, searches or favorites.',
  },
];

export const ATTRIBUTION_SECTIONS: InfoSection[] = [
  {
    icon: 'waves',
    title: 'Predictions and stations',
    text: 'From NOAA’s Center for Operational Oceanographic Products and Services (CO-OPS), public domain. NOAA does not endorse Fairtide.',
    links: [{ label: 'NOAA Tides & Currents', url: 'https://tidesandcurrents.noaa.gov' }],
  },
  {
    icon: 'lifebuoy',
    title: 'Sectors, waterbodies and time zones',
    text: 'Sector boundaries from the U.S. Coast Guard, public domain. Waterbody names from NOAA, David Flater’s XTide (public domain) and OpenStreetMap. Those from OpenStreetMap and the time zones are © OpenStreetMap contributors, Open Database License 1.0.',
  },
  {
    icon: 'map-outline',
    title: 'Map',
    text: 'Shoreline © OpenStreetMap contributors, Open Database License 1.0 (openstreetmap.org/copyright). Some bays and rivers from GSHHG by P. Wessel and W. H. F. Smith, GNU Lesser General Public License 3 or later (full text below), and from the U.S. Census Bureau. Overview map and borders from Natural Earth and the U.S. Census Bureau. Map display by Leaflet (BSD 2-Clause) and Supercluster (ISC).',
    links: [{ label: 'OpenStreetMap copyright', url: 'https://www.openstreetmap.org/copyright' }],
  },
  {
    icon: 'map-marker-outline',
    title: 'Place names',
    text: 'Adapted from GeoNames (geonames.org, CC BY 4.0), the U.S. Census Bureau and the U.S. Geological Survey.',
    links: [{ label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' }],
  },
  {
    icon: 'weather-sunset',
    title: 'Sun, moon and design',
    text: 'Sun and moon times are calculated on this phone with SunCalc (BSD 2-Clause). Poppins typeface (SIL Open Font License 1.1). Material Design Icons (Apache License 2.0).',
  },
];
