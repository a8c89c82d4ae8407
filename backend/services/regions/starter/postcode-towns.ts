import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import { lazy } from '../lazy.ts';
import { dutchPlaces } from './places.ts';

const FIRST_REGION = 10;

/** The main town of each two-digit postcode region, ten to a row. A namesake has its province. */
const MAIN_TOWNS = `
  Amsterdam, Amsterdam-Zuidoost, Hilversum, Almere Stad, Bussum, Zaandam, Hoorn, Schagen, Alkmaar, Beverwijk,
  Haarlem, Hoofddorp, Noordwijk-Binnen, Leiden, Alphen aan den Rijn, Den Haag, Delft, Zoetermeer, Gouda, Capelle aan den IJssel,
  Rotterdam, Schiedam, Spijkenisse, Dordrecht, IJsselstein, Utrecht, Maarssen, Zeist, Amersfoort, Veenendaal,
  Tiel, Culemborg, Gorinchem, Middelburg, Goes, Terneuzen, Bergen op Zoom, Roosendaal, Breda, Oosterhout/Noord-Brabant,
  Tilburg, Waalwijk, 's-Hertogenbosch, Oss, Uden, Veldhoven, Eindhoven, Helmond, Venray, Venlo,
  Weert, Sittard, Maastricht, Valkenburg/Limburg, Heerlen, Nijmegen, Wijchen, Ede, Arnhem, Zevenaar,
  Doetinchem, Winterswijk, Zutphen, Apeldoorn, Deventer, Enschede, Almelo, Hardenberg, Emmen, Hoogeveen,
  Zwolle, Raalte, Lelystad, Emmeloord, Heerenveen, Joure, Sneek, Bolsward, Franeker, Leeuwarden,
  Grou, Dokkum, Drachten, Roden, Assen, Stadskanaal, Hoogezand, Groningen, Zuidhorn, Delfzijl`;

/** In the order of their postcode regions. */
export const mainTowns = lazy((): (Neighborhood | undefined)[] =>
  MAIN_TOWNS.split(',').map((entry) => {
    const [name, province] = entry.trim().split('/');
    return dutchPlaces().find(
      (place) => place.name === name && (!province || place.province === province),
    );
  }),
);

export function mainTownOf(postcode: string): Neighborhood | undefined {
  return mainTowns()[Number(postcode.slice(0, 2)) - FIRST_REGION];
}
