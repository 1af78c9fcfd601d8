import type { NewsFeed } from '../src/adapters/newsFeed/newsFeed';

const SAMPLE_STORIES = [
  {
    title: 'Muestra: Una biblioteca abre toda la noche',
    summary:
      'La biblioteca de la ciudad abre toda la noche en época de exámenes. Tiene doscientas mesas y una cafetería. Los estudiantes están contentos. Muchos no tenían un lugar tranquilo en casa. El ayuntamiento mantendrá el horario si la sala se llena. Los vecinos piden que también haya más autobuses.',
  },
  {
    title: 'Muestra: Un pueblo planta mil árboles',
    summary:
      'Los vecinos de un pueblo plantan mil árboles junto al río. Los niños de la escuela también ayudan. El trabajo dura dos días. Hace tres años, un incendio destruyó el bosque. Cada familia cuidará diez árboles durante el verano. Todos esperan que los pájaros vuelvan pronto.',
  },
  {
    title: 'Muestra: Vuelve el tren de la costa',
    summary:
      'El tren de la costa funciona otra vez. Sale cada hora y para en seis playas. El billete cuesta tres euros. La línea estuvo cerrada durante diez años. Los hoteles creen que llegarán más turistas. La empresa recomienda que los viajeros reserven con tiempo.',
  },
];

/** Invented stories. Their source and titles say that they are samples. */
export const sampleNewsFeed: NewsFeed = {
  name: 'samples',
  fetchStories: async () =>
    SAMPLE_STORIES.map((story, index) => ({
      ...story,
      url: `https://example.com/samples/${index + 1}`,
      source: 'Sample story, not real news',
      publishedAt: new Date(),
    })),
};
