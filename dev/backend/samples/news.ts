import { newsApi } from '@pulang/shared/contracts/news'
import { renderPetPicture, type PetPictureOptions } from '../drawings/pet-picture'
import { uploadPicture, type SampleContext } from './sample-context'

const MILLISECONDS_PER_DAY = 86_400_000

interface SampleArticle {
  sourceOrg: string
  title: string
  ageDays: number
  picture?: PetPictureOptions
  paragraphs: string[]
}

const ARTICLES: SampleArticle[] = [
  {
    sourceOrg: 'Sample Paws Society',
    title: 'Thirty-one animals go home in one weekend',
    ageDays: 0,
    picture: {
      species: 'dog',
      colours: ['brown', 'white'],
      seed: 301,
      isYoung: true,
      groupSize: 3,
    },
    paragraphs: [
      'The queue at our adoption day began before the shutters were up. By Sunday evening, **19 cats and 12 dogs** had families, among them Pak Long, who had waited four years.',
      '> We came for a puppy. Then this old man put his head on my knee, and that was that.',
      '## What made the difference',
      '- Foster parents came along to tell each animal’s story.\n- Every animal was already vaccinated and neutered.\n- Families could take a quiet walk before deciding.',
      'We will call every adopter next week, and again in a month.',
    ],
  },
  {
    sourceOrg: 'Persatuan Kucing Contoh',
    title: '120 kucing pasar selamat dimandulkan',
    ageDays: 2,
    picture: { species: 'cat', colours: ['orange'], seed: 304 },
    paragraphs: [
      'Selepas enam hujung minggu, program tangkap-mandul-lepas di Pasar Contoh selesai. Semua kucing telah divaksin dan dipulangkan kepada peniaga yang memberinya makan.',
      '## Cara anda boleh membantu',
      '1. Perhatikan telinganya: hujung yang rata bermakna sudah dimandulkan.\n2. Maklumkan kami jika ada kucing baharu.\n3. Jangan buang anak kucing di pasar.',
    ],
  },
  {
    sourceOrg: 'Example Island Animal Rescue',
    title: 'Monsoon foster homes needed on higher ground',
    ageDays: 5,
    picture: { species: 'dog', colours: ['black', 'white'], seed: 306 },
    paragraphs: [
      'Our lower kennels flood whenever the river tops its bank. This year we want all forty dogs out before the rain.',
      'If you have a fenced porch and **three weeks to spare**, we will bring the food, the bed and the dog.',
    ],
  },
  {
    sourceOrg: '示例动物之家',
    title: '走失两个月，兔子汤圆终于回家',
    ageDays: 9,
    picture: { species: 'rabbit', colours: ['white'], seed: 311 },
    paragraphs: [
      '汤圆在搬家当天溜出了笼子。两个月后，一位菜农在菜园里发现了它，并发布了拾获启事。',
      '主人凭着它**左耳后的小灰点**认出了它。我们提醒大家：发布启事时，记得保留一项特征不公开。',
    ],
  },
  {
    sourceOrg: 'Sample Paws Society',
    title: 'Where your donations went last year',
    ageDays: 16,
    paragraphs: [
      'Of every RM10 that you gave:',
      '- **RM5** paid for vets and medicine\n- **RM3** bought food and litter\n- **RM2** kept the roof on and the van running',
    ],
  },
]

export async function loadSampleNews({ clients: { admin }, core }: SampleContext): Promise<void> {
  const now = core.context.clock.now().getTime()
  await Promise.all(
    ARTICLES.map(async ({ ageDays, picture, paragraphs, ...article }, index) => {
      await admin.call(newsApi.createArticle, {
        body: {
          ...article,
          body: paragraphs.join('\n\n'),
          sourceUrl: `https://news.example/stories/${index + 1}`,
          photoId: picture && (await uploadPicture(admin, await renderPetPicture(picture))),
          publishedAt: new Date(now - ageDays * MILLISECONDS_PER_DAY).toISOString(),
        },
      })
    }),
  )
}
