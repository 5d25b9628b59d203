export const METRO_PORT = 8081;
export const FAKE_NOAA_PORT = 8082;
export const MAIL_RELAY_PORT = 8083;
