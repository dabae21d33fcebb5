import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AddStaffForm } from '@/components/manage/AddStaffForm'
import { StaffRow } from '@/components/manage/StaffRow'
import { DetailLayout } from '@/components/ui/DetailLayout'
import { ListGroup } from '@/components/ui/ListGroup'
import { QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton'
import { useStaff } from '@/hooks/api/use-staff'
import { radii } from '@/theme/tokens'

export function ManageRolesScreen(): JSX.Element {
  const { t } = useTranslation()
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={130} borderRadius={radii.card} />
    </SkeletonGroup>
  )
  const team = (
    <Section title={t('manage.sections.team')}>
      <QueryView isInline query={useStaff()} skeleton={skeleton}>
        {(staff) => (
          <ListGroup>
            {staff.map((member) => (
              <StaffRow key={member.id} member={member} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  )
  return (
    <ScrollScreen width="wide" title={t('manage.roles.title')}>
      <DetailLayout leading={team}>
        <Section title={t('manage.roles.addTitle')}>
          <AddStaffForm />
        </Section>
      </DetailLayout>
    </ScrollScreen>
  )
}
