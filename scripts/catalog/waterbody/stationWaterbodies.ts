/** Stations that the rules name wrongly or not at all. Model-labelled from names and positions. */
const STATION_IDS_BY_WATERBODY: Record<string, string> = {
  'Akutan Harbor': '9462694',
  'Anacostia River': 'ACT5916',
  'Ashley River': 'ACT6946 ACT6966',
  'Atlantic Ocean': '8535835 8557863 8654467 SAV2304 TEC2847 TEC3047',
  'Auau Channel': 'HAI1120 TPT2799',
  'Beaufort Inlet': '8656571',
  'Beaufort Sea': '9499176',
  'Biloxi Bay': '8743281',
  'Boca Ciega Bay': 'ACT8616 ACT8626 JOP1104',
  'Bogue Sound': '8656499',
  'Boston Harbor': `
    ACT1046 ACT1066 ACT1086 ACT1091 ACT1101 ACT1106 ACT1111 ACT1121 ACT1126 ACT1131 ACT1136
    ACT1141 ACT1151 ACT1156 ACT1161 ACT1166 ACT1176 ACT1181 ACT1191 ACT1206 ACT1216 ACT1246
    ACT1251 ACT1256 ACT1271 ACT1276 ACT1281 ACT1286 ACT1291 ACT1306 ACT1316 ACT1321 ACT1331
    ACT1336 ACT1356 ACT1361 ACT1366 ACT1371 ACT1376 ACT1381 ACT1386 ACT1391 ACT1396 ACT1401
    ACT1406 ACT1411 ACT1416 ACT1421 ACT1426 BOS1107 BOS1108 BOS1109 BOS1110 BOS1112 BOS1113
    BOS1114 BOS1115 BOS1118 BOS1119 BOS1121 BOS1122 bh0101`,
  'Bristol Bay': '9465182',
  'Broad Sound': 'ACT0966 ACT0971',
  'Calibogue Sound': '8669625 SAV2320',
  'Cape Cod Bay': 'ACT1556',
  'Caribbean Sea': '9751584 9752695 9757487 TEC4733 TEC4735 TEC4737',
  'Chesapeake Bay': 'ACT5406 cb0201',
  'Chesapeake and Delaware Canal': 'ACT6241 ACT6251 ACT6256',
  'Clearwater Harbor': '8726706',
  'Columbia River': `
    PCT1106 PCT1111 PCT1121 PCT1126 PCT1151 PCT1156 PCT1161 PCT1166 PCT1171 PCT1176 PCT1216
    PCT1251`,
  'Connecticut River': 'ACT2751',
  'Cooper River': 'ACT6816 ACT6891',
  'Core Sound': '8655875',
  'Corpus Christi Channel': 'cc0302 cc0601',
  'Crescent City Harbor': '9419750',
  'Dania Cutoff Canal': '8722968',
  'Delaware Bay': '8537121',
  'Delaware River': `
    ACT4246 ACT4261 ACT4316 ACT4321 ACT4326 ACT4391 ACT4406 DEB2112 DEB2115 DEB2116 DEB2117
    DEB2118 DEB2119 DEB2121 DEB2122 DEB2124 DEB2128 DEB2129 DEB2130 DEB2131 DEB2132 DEB2133
    DEB2134 db0201 db0301`,
  'Dixon Entrance': 'PCT2621 PCT2636 PCT2641 PCT2651 SEA0708',
  'Eastern Bay': 'ACT6061 ACT6066',
  'Elkhorn Slough': '9413624 9413626',
  'Gardiners Bay': 'ACT2471 ACT2476 ACT2481 ACT2486 ACT2491 ACT2506',
  'Great Channel': '8535581',
  'Gulf of Mexico': '8724697 8724698 8724947 8727520 8729210 ACT8296 ACT8301 FLK1325 TEC4301',
  'Hana Bay': '1615395',
  'Hillsborough Bay': 'ACT8601',
  'Hingham Bay':
    'ACT1446 ACT1451 ACT1456 ACT1461 ACT1466 ACT1476 ACT1486 ACT1491 ACT1496 ACT1501 BOS1124',
  'Housatonic River': 'ACT2951 ACT2956 ACT2961 ACT2966',
  'Houston Ship Channel': '8770743 8770777 g08010',
  'Hudson River': 'ACT3676',
  'Humboldt Bay': 'hb0201',
  'Icy Strait': 'SEA0839 SEA0840 SEA1001',
  'Intracoastal Waterway': '8659899 8728957',
  'Kemp Channel': '8724292',
  'Key West Harbor': '8724580 ACT8261 FLK1306 FLK1307',
  'Laguna Madre': '8779724 8779739 8779748',
  'Lake Pontchartrain': '8762483',
  'Long Beach Harbor': '9410678 9410680 9410686',
  'Los Angeles Harbor': '9410660',
  'Lynn Canal': 'PCT4006 SEA0828',
  'Man of War Harbor': 'FLK1308',
  'Manahawkin Bay': 'ACT4006',
  'Matanzas River': '8720576',
  'Mississippi Sound': '8745799',
  'Mobile Bay': '8735181',
  'Mona Passage': '9759183 9759394 9759421 9759938 ACT8921',
  'Morehead City Harbor': 'ACT6351 ACT6356 ACT6361 ACT6366',
  'Moriches Bay': '8513388',
  'Mount Hope Bay': '8447386 nb0201',
  'Myakka River': '8725586',
  'Mystic River': 'ACT1236 ACT1241',
  'Nantucket Harbor': '8449130',
  'Nantucket Sound': '8448208',
  'Narragansett Bay': '8453465 8453999',
  'Neches River': 'sn0501',
  'New Haven Harbor': 'LIS1024',
  'Newark Bay': '8530882 8530884',
  'Niantic River': 'ACT2681',
  'Nichols Passage': 'PCT2881 PCT2901 PCT2906',
  'North Inlet': '8662245',
  'North Santee River': '8662793',
  'Norton Sound': '9468691',
  'Nushagak Bay': 'PCT5811',
  'Pacific Ocean': '1615202 1617846 1618578 1619910 9417624 9431647 9442705 TWC0463 TWC0771',
  'Patapsco River': 'ACT6156 ACT6161 ACT6176 ACT6181',
  'Penobscot Bay': 'ACT0261 ACT0276 ACT0546',
  'Peril Strait': '9451936 TWC1783 TWC1785 TWC1787',
  'Pine Island Sound': '8725528',
  'Piscataqua River': 'PIR0705 PIR0706 PIR0707 PIR0708 PIR0709',
  'Popof Strait': '9459450',
  'Port Jefferson Harbor': '8514560',
  'Port Susan': '9448094',
  'Port Valdez': 'PCT4806 PWS0746 PWS0747',
  'Potomac River': 'ACT5866',
  'Prince William Sound':
    '9454319 9454564 PCT4711 PCT4751 PCT4761 PCT4766 PCT4776 PCT4791 PWS0727 PWS0740 PWS0741',
  'Providence River': '8454000',
  'Quincy Bay': 'ACT1431 ACT1436',
  'Redwood Creek': '9414523',
  'Revillagigedo Channel': 'PCT2736 PCT2741 PCT2746 PCT2756 PCT2766',
  'Rockland Harbor': '8415490',
  'Sabine-Neches Canal': 'sn0701',
  'Sacramento River': 'SFB1332',
  'Salem Sound': 'BOS1103',
  'San Carlos Bay': 'ACT8306',
  'San Diego Bay': '9410166 PCT0071 PCT0076',
  'San Luis Obispo Bay': '9412110',
  'Santa Monica Bay': '9410840',
  'Savannah River': `
    SAV2305 SAV2306 SAV2308 SAV2309 SAV2310 SAV2311 SAV2312 SAV2313 SAV2314 SAV2315 SAV2317
    SAV2319`,
  'Schuylkill River': 'DEB2126',
  'Shelikof Strait': '9457535 KOD0927 KOD0938',
  'Shelter Island Sound': 'ACT2531 ACT2536',
  'Shilshole Bay': 'PUG1504',
  'Sitka Sound': 'PCT4151 SEA0407 SEA0408',
  'St. Croix River': '8410834',
  'St. Johns River': '8720220',
  'St. Joseph Sound': '8726819 8726853',
  'St. Marks River': '8728104',
  'St. Thomas Harbor': '9751639',
  'Strait of Georgia': '9449639',
  'Tacoma Narrows': 'PUG1524 PUG1526 PUG1527 PUG1528',
  'Taku Inlet': 'PCT3886 SEA0806 SEA0807',
  'Tampa Bay': 'ACT8531 ACT8541 ACT8586',
  'Tangier Sound': 'ACT5641 ACT5646',
  'Thames River': 'ACT2661 LIS1005 LIS1007',
  'Valdez Arm': 'PCT4801',
  'Vermilion Bay': '8765251',
  'Vineyard Haven Harbor': 'ACT1796',
  'Vineyard Sound': '8448325',
  'Wando River': 'ACT6906',
  'Willamette River': '9439221',
  'Wilmington River': 'SAV2323',
  'Winyah Bay': '8662747 TEC2937',
  'Yaquina Bay': '9435380',
  'Zimovia Strait': '9451204',
};

/** Stations that the rules name wrongly and whose waterbody is uncertain. */
const UNNAMED_STATION_IDS =
  '8448376 8677406 8725019 8726625 9413617 9449746 9469146 ACT6371 ACT6376 ACT6401 ACT6406';

function listEntries(ids: string, name: string | null): [string, string | null][] {
  return ids
    .trim()
    .split(/\s+/)
    .map((id) => [id, name]);
}

/** The corrected waterbody name by station id. */
export const STATION_WATERBODIES = new Map([
  ...Object.entries(STATION_IDS_BY_WATERBODY).flatMap(([name, ids]) => listEntries(ids, name)),
  ...listEntries(UNNAMED_STATION_IDS, null),
]);
