import { LISTING_LIMITS, type PublishRequirement } from '@pulang/shared/rules/listing-lifecycle'
import { useRef, type JSX } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View, type ScrollView } from 'react-native'
import { useListingEditor, type ListingEditorSource } from '@/hooks/use-listing-editor'
import { PhotoAssistant } from '../assistant/PhotoAssistant'
import { FormTextField } from '../form/FormTextField'
import { SpeciesField } from '../pet-fields/SpeciesField'
import { PhotoField } from '../photos/PhotoField'
import { RestoredDraftNotice } from '../sync/RestoredDraftNotice'
import { ScrollScreen } from '../ui/Screen'
import { Section } from '../ui/Section'
import { DescriptionField } from './DescriptionField'
import { DetailFields } from './DetailFields'
import { EditorFooter } from './EditorFooter'
import { LocationFields } from './LocationFields'
import { SummaryPointsField } from './SummaryPointsField'

interface ListingEditorProps extends Readonly<ListingEditorSource> {
  readonly title: string
  readonly onSaved: () => void
}

/** What publishing requires comes first, so a listing can be finished without scrolling far. */
export function ListingEditor({ title, ...options }: ListingEditorProps): JSX.Element {
  const { t } = useTranslation()
  const scrollRef = useRef<ScrollView>(null)
  const aboutRef = useRef<View>(null)
  const locationRef = useRef<View>(null)
  const { draft, missingRequirements, submitListing } = useListingEditor({
    ...options,
    onIncomplete: revealRequirement,
  })
  const { form } = draft

  function revealRequirement(requirement: PublishRequirement): void {
    const scrollToOffset = (y: number): void => scrollRef.current?.scrollTo({ y, animated: false })
    if (requirement === 'photo') return scrollToOffset(0)
    const sectionRef = requirement === 'location' ? locationRef : aboutRef
    sectionRef.current?.measure((_x, y) => scrollToOffset(y))
  }

  function getMissingError(name: Exclude<PublishRequirement, 'description'>): string | undefined {
    return missingRequirements.includes(name) ? t(`listingEditor.missing.${name}`) : undefined
  }

  const nameError = getMissingError('name')
  return (
    <ScrollScreen
      title={title}
      scrollRef={scrollRef}
      footer={
        <EditorFooter
          form={form}
          isDraft={!options.listing || options.listing.status === 'draft'}
          missingRequirements={missingRequirements}
          onSave={() => submitListing('save')}
          onPublish={() => submitListing('publish')}
        />
      }
    >
      <RestoredDraftNotice draft={draft} />
      <Controller
        control={form.control}
        name="photos"
        render={({ field }) => (
          <>
            <PhotoField
              label={t('listingEditor.photos.label')}
              hint={t(`listingEditor.photos.${field.value.length > 0 ? 'editHint' : 'emptyHint'}`, {
                limit: LISTING_LIMITS.maxPhotoCount,
              })}
              error={getMissingError('photo')}
              maxCount={LISTING_LIMITS.maxPhotoCount}
              value={field.value}
              onChange={field.onChange}
            />
            <PhotoAssistant petId={draft.recordId} photos={field.value} onChange={field.onChange} />
          </>
        )}
      />
      <View ref={aboutRef}>
        <Section title={t('listingEditor.aboutTitle')}>
          <FormTextField
            control={form.control}
            name="name"
            label={t('listingEditor.name')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            {...(nameError && { error: nameError })}
          />
          <Controller
            control={form.control}
            name="species"
            render={({ field }) => (
              <SpeciesField
                error={getMissingError('species')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <DescriptionField form={form} isMissing={missingRequirements.includes('description')} />
          <SummaryPointsField form={form} />
        </Section>
      </View>
      <View ref={locationRef}>
        <Section title={t('listingEditor.location.title')}>
          <LocationFields
            form={form}
            error={getMissingError('location')}
            onSuggestionsShown={() => revealRequirement('location')}
          />
        </Section>
      </View>
      <Section title={t('listingEditor.detailsTitle')}>
        <DetailFields form={form} />
      </Section>
    </ScrollScreen>
  )
}
