import { splitTokens } from '../xml';

function createNameSet(names: string): Set<string> {
  return new Set(splitTokens(names));
}

/** Maps each name in lower case to its spelling in XML, where names are case-sensitive. */
function createNameMap(names: string): Map<string, string> {
  return new Map(splitTokens(names).map(name => [name.toLowerCase(), name]));
}

export type Namespace = 'html' | 'svg' | 'math';

export const ALLOWED_ELEMENTS: Record<Namespace, Map<string, string>> = {
  html: createNameMap(`
    a abbr acronym address article aside b bdi bdo big blockquote br caption center cite code col
    colgroup dd del dfn div dl dt em figcaption figure font footer h1 h2 h3 h4 h5 h6 header hgroup
    hr i img ins kbd li main mark nav ol p pre q rb rp rt rtc ruby s samp section small span strike
    strong sub sup table tbody td tfoot th thead time tr tt u ul var wbr`),
  svg: createNameMap(`
    a circle clipPath defs ellipse g image line linearGradient marker mask path pattern polygon
    polyline radialGradient rect stop svg switch symbol text textPath tspan use`),
  math: createNameMap(`
    maction math menclose merror mfenced mfrac mi mmultiscripts mn mo mover mpadded mphantom
    mprescripts mroot mrow ms mspace msqrt mstyle msub msubsup msup mtable mtd mtext mtr munder
    munderover none semantics`),
};

export const ALLOWED_ATTRIBUTES: Record<Namespace, Map<string, string>> = {
  html: createNameMap(`
    align alt aria-hidden aria-label border cellpadding cellspacing class color colspan dir
    epub:type height hidden id lang reversed role rowspan scope span start title type valign
    value width xml:lang`),
  svg: createNameMap(`
    aria-label class clip-path clip-rule clipPathUnits cx cy d display dominant-baseline dx dy fill
    fill-opacity fill-rule font-family font-size font-style font-weight fx fy gradientTransform
    gradientUnits height id letter-spacing marker-end marker-mid marker-start markerHeight
    markerUnits markerWidth mask maskUnits offset opacity orient patternTransform patternUnits
    points preserveAspectRatio r refX refY role rotate rx ry spreadMethod startOffset stop-color
    stop-opacity stroke stroke-dasharray stroke-dashoffset stroke-linecap stroke-linejoin
    stroke-miterlimit stroke-opacity stroke-width text-anchor transform viewBox visibility width
    x x1 x2 y y1 y2`),
  math: createNameMap(`
    accent accentunder alttext class close columnalign columnspan depth dir display displaystyle
    fence form height id largeop linethickness lspace mathvariant maxsize minsize movablelimits
    notation open rowalign rowspan rspace scriptlevel separator stretchy symmetric voffset width`),
};

/** Removed with their content. Any other element that is not allowed leaves its content. */
export const DISCARDED_ELEMENTS = createNameSet(`
  annotation annotation-xml applet button datalist desc filter foreignobject frameset iframe
  metadata noembed noframes script select style template textarea title`);

/** Each of these starts and ends a line of the plain text. */
export const BLOCK_ELEMENTS = createNameSet(`
  address article aside blockquote caption center dd div dl dt figcaption figure footer h1 h2 h3
  h4 h5 h6 header hgroup hr li main nav ol p pre section table td th tr ul`);

/** A split inside one of these would change its layout. */
export const UNSPLITTABLE_ELEMENTS = createNameSet('figure header hgroup math ruby svg table');
