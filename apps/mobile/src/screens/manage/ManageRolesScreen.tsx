import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AddStaffForm } from '@/components/manage/AddStaffForm'
import { StaffRow } from '@/components/manage/StaffRow'
import { ListGroup } from '@/components/ui/ListGroup'
import { QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { RowsSkeleton } from '@/components/ui/Skeleton'
import { useStaff } from '@/hooks/api/use-staff'

export function ManageRolesScreen(): JSX.Element {
  const { t } = useTranslation()
  return (
    <ScrollScreen title={t('manage.roles.title')}>
      <AddStaffForm />
      <Section title={t('manage.sections.team')}>
        <QueryView query={useStaff()} skeleton={<RowsSkeleton />}>
          {(staff) => (
            <ListGroup>
              {staff.map((member) => (
                <StaffRow key={member.id} member={member} />
              ))}
            </ListGroup>
          )}
        </QueryView>
      </Section>
    </ScrollScreen>
  )
}
