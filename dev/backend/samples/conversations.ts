import { accountApi } from '@pulang/shared/contracts/account'
import { adopterCardApi, type AdopterCard } from '@pulang/shared/contracts/adopter-card'
import { conversationsApi } from '@pulang/shared/contracts/conversations'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { savedRepliesApi } from '@pulang/shared/contracts/saved-replies'
import { SocketClient } from '../socket-client'
import type { SampleAccountName } from './accounts'
import type { SampleContext } from './sample-context'

interface SampleChat {
  owner: SampleAccountName
  enquirer: SampleAccountName
  petName: string
  /** The enquirer writes first, and the two then take turns. */
  texts: [string, ...string[]]
  /** The owner then marks the pet as adopted by the enquirer. */
  endsInAdoption?: boolean
}

const CHATS: SampleChat[] = [
  {
    owner: 'rescuer',
    enquirer: 'adopter',
    petName: 'Kopi',
    texts: ['We loved meeting Kopi. May we take him home on Sunday?', 'He is all yours!'],
    endsInAdoption: true,
  },
  {
    owner: 'shelter',
    enquirer: 'adopter',
    petName: 'Toby',
    texts: [
      'Hello! Would Toby be happy in a condo, with two long walks a day?',
      'He would, as long as your building allows dogs. We take a RM100 neutering deposit on adoption day.',
    ],
  },
  {
    owner: 'rescuer',
    enquirer: 'admin',
    petName: 'Milo',
    texts: [
      'Salam, saya tanya bagi pihak jiran. Milo okey dengan budak kecil tak?',
      'Okey sangat! Dia main dengan anak saudara saya setiap petang.',
    ],
  },
  {
    owner: 'rescuer',
    enquirer: 'owner',
    petName: 'Momo',
    texts: ['Is Momo still looking for a home? My mother would love a calm companion.'],
  },
  {
    owner: 'rescuer',
    enquirer: 'moderator',
    petName: 'Oyen',
    texts: ['你好！请问 Oyen 可以和别的猫相处吗？'],
  },
  {
    owner: 'rescuer',
    enquirer: 'adopter',
    petName: 'Oyen',
    texts: [
      "Hi! I'm interested in adopting Oyen. Could we arrange to meet?",
      'Hi Daniel, of course! Are your windows and balcony meshed? He is quite the climber.',
      'Yes, we had them done for our first cat.',
      "Wonderful. I'm home this Saturday from 10 until 1.",
      'Saturday at 11 works for us. Shall we bring a carrier?',
    ],
  },
]

const ADOPTER_CARDS: [SampleAccountName, AdopterCard][] = [
  ['adopter', { home: 'highRise', otherPets: ['cat'], experience: 'some', willNeuter: true }],
  [
    'owner',
    { home: 'landed', otherPets: ['dog', 'bird'], experience: 'extensive', willNeuter: true },
  ],
]

const SAVED_REPLIES = [
  'Hi {name}, {pet} is still looking for a home. When would you like to visit?',
  'Could you tell me who lives with you, and how long {pet} would be alone each day?',
  'Terima kasih {name}! {pet} sudah ditempah. Saya akan maklumkan jika ada perubahan.',
]

async function loadSampleChat({ clients }: SampleContext, chat: SampleChat): Promise<void> {
  const [owner, enquirer] = [clients[chat.owner], clients[chat.enquirer]]
  const { data: listings } = await owner.call(listingsApi.listOwnListings, {
    query: { q: chat.petName },
  })
  const listing = listings.find(({ name }) => name === chat.petName)
  if (!listing) throw new Error(`${chat.owner} has no listing named ${chat.petName}`)

  const [enquiryText, ...replies] = chat.texts
  const { id: conversationId } = await enquirer.call(conversationsApi.startConversation, {
    body: { subjectType: 'listing', subjectId: listing.id, text: enquiryText },
  })
  for (const [index, text] of replies.entries()) {
    const socket = await SocketClient.connect(index % 2 === 0 ? owner : enquirer)
    await socket.sendMessage({ conversationId, text })
    await socket.close()
  }
  if (chat.endsInAdoption) {
    const { id: adopterId } = await enquirer.call(accountApi.getAccount)
    await owner.call(listingsApi.changeListingStatus, {
      params: { id: listing.id },
      body: { status: 'adopted', adopterId },
    })
  }
}

export async function loadSampleConversations(context: SampleContext): Promise<void> {
  const { clients } = context
  for (const [accountName, body] of ADOPTER_CARDS) {
    await clients[accountName].call(adopterCardApi.saveAdopterCard, { body })
  }
  for (const text of SAVED_REPLIES) {
    await clients.rescuer.call(savedRepliesApi.createSavedReply, { body: { text } })
  }
  for (const chat of CHATS) await loadSampleChat(context, chat)
}
