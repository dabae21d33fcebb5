import {
  DEFAULT_SHOWCASE_FIELDS,
  showcaseFieldsSchema,
  showcasesApi,
  type Showcase,
} from '@pulang/shared/contracts/showcases'
import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import { isFuture } from 'date-fns/isFuture'
import { parseISO } from 'date-fns/parseISO'
import X from 'lucide-react-native/icons/x'
import type { JSX } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { SHOWCASE_READ_ENDPOINTS } from '@/hooks/api/use-showcases'
import { useDraftForm } from '@/hooks/use-draft-form'
import type { DraftPhoto } from '@/lib/draft-photo'
import { buildRequest } from '@/lib/queued-write'
import { PhotoAssistant } from '../assistant/PhotoAssistant'
import { DateTimeField } from '../form/DateTimeField'
import { FormChoiceField } from '../form/FormChoiceField'
import { FormTextField } from '../form/FormTextField'
import { buildGenderOptions } from '../listings/pet-options'
import { ColoursField } from '../pet-fields/ColoursField'
import { SpeciesField } from '../pet-fields/SpeciesField'
import { PhotoField } from '../photos/PhotoField'
import { RestoredDraftNotice } from '../sync/RestoredDraftNotice'
import { Button } from '../ui/Button'
import { Column, Row } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { ScrollScreen } from '../ui/Screen'
import { Section } from '../ui/Section'

const { species: speciesSchema, birthday: birthdaySchema } = showcaseFieldsSchema.shape
const formSchema = showcaseFieldsSchema.omit({ photoIds: true, isPublic: true }).extend({
  species: speciesSchema.nullable().pipe(speciesSchema),
  birthday: birthdaySchema.refine((date) => date === null || !isFuture(parseISO(date))),
  photos: z.array(z.custom<DraftPhoto>()),
})

function buildFormValues(showcase: Showcase | undefined): z.input<typeof formSchema> {
  if (showcase) return formSchema.parse(showcase)
  const { photoIds, isPublic, ...defaultValues } = DEFAULT_SHOWCASE_FIELDS
  return { ...defaultValues, name: '', species: null, photos: [] }
}

interface ShowcaseEditorProps {
  readonly title: string
  /** Omitted for a new profile. */
  readonly showcase?: Showcase
  readonly onSaved: () => void
}

export function ShowcaseEditor({ title, showcase, onSaved }: ShowcaseEditorProps): JSX.Element {
  const { t } = useTranslation()
  const draft = useDraftForm({
    kind: 'showcase',
    schema: formSchema,
    defaultValues: buildFormValues(showcase),
    record: showcase,
  })
  const { recordId: id, form } = draft
  const { control, formState } = form
  const photos = useController({ control, name: 'photos' }).field
  const species = useController({ control, name: 'species' }).field
  const colours = useController({ control, name: 'colours' }).field
  const birthday = useController({ control, name: 'birthday' }).field

  const saveShowcase = form.handleSubmit(async ({ photos: draftPhotos, ...values }) => {
    const fields = { ...values, photoIds: draftPhotos.map((photo) => photo.id) }
    const writeId = await draft.enqueueDraft({
      title: fields.name,
      photos: draftPhotos,
      invalidates: SHOWCASE_READ_ENDPOINTS,
      create: buildRequest(showcasesApi.createShowcase, { body: { id, ...fields } }),
      update: buildRequest(showcasesApi.updateShowcase, { params: { id }, body: fields }),
    })
    if (writeId) onSaved()
  })

  return (
    <ScrollScreen
      title={title}
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && (
            <Notice tone="danger" message={t('errors.VALIDATION_FAILED')} />
          )}
          <Button
            label={t('common.save')}
            loading={formState.isSubmitting}
            onPress={saveShowcase}
          />
        </>
      }
    >
      <RestoredDraftNotice draft={draft} />
      <PhotoField
        label={t('showcase.fields.photos')}
        maxCount={LISTING_LIMITS.maxPhotoCount}
        value={photos.value}
        onChange={photos.onChange}
      />
      <PhotoAssistant petId={id} photos={photos.value} onChange={photos.onChange} />
      <Section title={t('listingEditor.aboutTitle')}>
        <FormTextField
          control={control}
          name="name"
          label={t('showcase.fields.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SpeciesField
          error={formState.errors.species?.message}
          value={species.value}
          onChange={species.onChange}
        />
        <FormTextField
          multiline
          control={control}
          name="story"
          label={t('showcase.fields.story')}
          placeholder={t('showcase.fields.storyExample')}
        />
      </Section>
      <Section title={t('listingEditor.detailsTitle')}>
        <Column gap="none">
          <DateTimeField
            mode="date"
            label={t('showcase.fields.birthday')}
            hint={t('showcase.fields.birthdayHint')}
            error={formState.errors.birthday?.message}
            maximumDate={new Date()}
            value={birthday.value}
            onChange={birthday.onChange}
          />
          {birthday.value !== null && (
            <Row>
              <Button
                variant="text"
                icon={X}
                label={t('showcase.fields.clearBirthday')}
                onPress={() => birthday.onChange(null)}
              />
            </Row>
          )}
        </Column>
        <FormChoiceField
          control={control}
          name="gender"
          label={t('pets.fields.gender')}
          options={buildGenderOptions()}
        />
        <FormTextField
          control={control}
          name="breed"
          label={t('pets.fields.breed')}
          autoCapitalize="words"
        />
        <ColoursField values={colours.value} onChange={colours.onChange} />
      </Section>
    </ScrollScreen>
  )
}
