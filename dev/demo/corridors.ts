import type { EtaEstimator } from '@shuttle/domain/tracking/eta';
import type { Identity } from './people';

/** A bend of the road. With a name, it is also a stop. */
type Waypoint = [lat: number, lng: number, stopName?: string];

/** A morning route into central Porto Alegre, and its evening return along the same avenues. */
export type Corridor = {
  key: string;
  district: string;
  rateCentsPerKm: number;
  etaEstimator: EtaEstimator;
  driver: Identity;
  plate: string;
  /** Pairs of departures. The first pair has been running for weeks, and the others are new. */
  departures: [Record<Direction, string>, ...Record<Direction, string>[]];
  waypoints: Waypoint[];
};

export const DIRECTIONS = ['morning', 'evening'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const DEMO_TIME_ZONE = 'America/Sao_Paulo';

/** The demo rider's commute: Protásio Alves, Osvaldo Aranha and Salgado Filho. */
export const COMMUTE_CORRIDOR: Corridor = {
  key: 'petropolis',
  district: 'Petrópolis',
  rateCentsPerKm: 135,
  etaEstimator: 'learned',
  driver: { name: 'Marta Becker', email: 'marta.becker@example.com' },
  plate: 'JBK4C18',
  departures: [
    { morning: '07:00', evening: '17:15' },
    { morning: '08:00', evening: '18:15' },
    { morning: '09:00', evening: '19:15' },
  ],
  waypoints: [
    [-30.0416, -51.154, 'Saturnino de Brito'],
    [-30.0409, -51.1588],
    [-30.0399, -51.1625],
    [-30.041, -51.17],
    [-30.0397, -51.1718, 'Cristiano Fischer'],
    [-30.0385, -51.1742],
    [-30.0388, -51.1757],
    [-30.0417, -51.1783],
    [-30.0431, -51.181],
    [-30.0438, -51.1851, 'Barão do Amazonas'],
    [-30.0436, -51.1873],
    [-30.0425, -51.1908],
    [-30.0412, -51.1919],
    [-30.0405, -51.1929],
    [-30.0405, -51.1944, 'Lucas de Oliveira'],
    [-30.0401, -51.1974],
    [-30.039, -51.2016],
    [-30.0375, -51.2048],
    [-30.0371, -51.2074, 'Hospital de Clínicas'],
    [-30.0368, -51.209],
    [-30.0335, -51.2154, 'Parque da Redenção'],
    [-30.0324, -51.2205],
    [-30.0342, -51.2217],
    [-30.031, -51.2241],
    [-30.0308, -51.2277, 'Salgado Filho'],
  ],
};

/** Nilo Peçanha, Carlos Gomes, 24 de Outubro and Independência. */
const IGUATEMI_CORRIDOR: Corridor = {
  key: 'iguatemi',
  district: 'Iguatemi',
  rateCentsPerKm: 145,
  etaEstimator: 'formula',
  driver: { name: 'Jorge Fagundes', email: 'jorge.fagundes@example.com' },
  plate: 'IZT7F52',
  departures: [
    { morning: '07:20', evening: '17:40' },
    { morning: '08:20', evening: '18:40' },
  ],
  waypoints: [
    [-30.028, -51.1625, 'Shopping Iguatemi'],
    [-30.0282, -51.1703],
    [-30.0275, -51.1727],
    [-30.0276, -51.1742, 'Unisinos'],
    [-30.0294, -51.1807],
    [-30.0255, -51.1828, 'Carlos Gomes'],
    [-30.0219, -51.1846],
    [-30.022, -51.1877],
    [-30.0228, -51.1888],
    [-30.0217, -51.1913],
    [-30.0222, -51.1948],
    [-30.0236, -51.1981],
    [-30.0237, -51.1998],
    [-30.0254, -51.2017, 'Parcão'],
    [-30.0276, -51.2045],
    [-30.0288, -51.2085],
    [-30.0293, -51.2108, 'Hospital Moinhos de Vento'],
    [-30.0295, -51.2125],
    [-30.0293, -51.216],
    [-30.0296, -51.2216, 'Santa Casa'],
  ],
};

/** Diário de Notícias, Padre Cacique and Borges de Medeiros. */
const CRISTAL_CORRIDOR: Corridor = {
  key: 'cristal',
  district: 'Cristal',
  rateCentsPerKm: 125,
  etaEstimator: 'formula',
  driver: { name: 'Sérgio Dornelles', email: 'sergio.dornelles@example.com' },
  plate: 'JAD9H07',
  departures: [
    { morning: '07:10', evening: '17:30' },
    { morning: '08:15', evening: '18:35' },
  ],
  waypoints: [
    [-30.1006, -51.2487, 'Wenceslau Escobar'],
    [-30.0975, -51.2482],
    [-30.095, -51.25],
    [-30.085, -51.2474, 'BarraShoppingSul'],
    [-30.0808, -51.2464],
    [-30.0795, -51.2471],
    [-30.0782, -51.2466],
    [-30.0776, -51.2454, 'Fundação Iberê Camargo'],
    [-30.0767, -51.2439],
    [-30.073, -51.2408],
    [-30.071, -51.2398],
    [-30.0668, -51.2357, 'Estádio Beira-Rio'],
    [-30.0638, -51.2319],
    [-30.0614, -51.231],
    [-30.0497, -51.2295, 'Praia de Belas'],
    [-30.0418, -51.2287, 'Centro Administrativo'],
    [-30.031, -51.2278, 'Esquina Democrática'],
  ],
};

export const CORRIDORS = [COMMUTE_CORRIDOR, IGUATEMI_CORRIDOR, CRISTAL_CORRIDOR];
