use jiff::civil::{Weekday, time};
use slowlight_server::{
    input::{InvalidValue, Line},
    offers::{self, CoachingSettingsInput},
    slots::{self, SlotKind, WeeklySlots},
    state::AppState,
};

const WEEK_COUNT: usize = 6;
const MEETING_URL_TEMPLATE: &str = "https://meet.slowlight.example/{code}";

/// Fills in settings that were never saved, and creates the missing slots of the next six weeks.
pub async fn seed_coaching(state: &AppState) -> anyhow::Result<()> {
    if offers::get_settings(&state.pool).await?.version == 0 {
        offers::update_settings(state, 0, create_settings()?).await?;
    }

    let today = offers::get_settings(&state.pool).await?.time_zone.to_local(state.clock.now()).date();
    let schedules = [
        (
            SlotKind::Consult,
            vec![Weekday::Tuesday, Weekday::Thursday, Weekday::Friday],
            vec![(17, 0), (17, 30), (18, 0), (18, 30), (19, 30), (20, 0)],
        ),
        (
            SlotKind::Session,
            vec![Weekday::Monday, Weekday::Wednesday, Weekday::Saturday],
            vec![(10, 0), (11, 30), (14, 0), (16, 0), (18, 0), (19, 30)],
        ),
    ];
    for (kind, weekdays, times) in schedules {
        let start_times = times.into_iter().map(|(hour, minute)| time(hour, minute, 0, 0)).collect();
        let schedule = WeeklySlots { kind, weekdays, start_times, first_date: today, week_count: WEEK_COUNT };
        slots::create_weekly_slots(state, schedule).await?;
    }
    Ok(())
}

fn create_settings() -> Result<CoachingSettingsInput, InvalidValue> {
    Ok(CoachingSettingsInput {
        time_zone: "Europe/Berlin".parse()?,
        notification_email: Some("studio@slowlight.example".parse()?),
        price_minor_units: Some(9000),
        currency: "USD".parse()?,
        payment_instructions: "Send a bank transfer to Slowlight Studio.\nIBAN: DE00 0000 0000 0000 0000 00".parse()?,
        consult_meeting_url_template: Some(MEETING_URL_TEMPLATE.parse()?),
        session_meeting_url_template: Some(MEETING_URL_TEMPLATE.parse()?),
        consult_checklist: parse_checklist(&[
            "Pick one track you are stuck on",
            "Write down your main question",
            "Test your headphones and microphone",
            "Open the project in your DAW",
        ])?,
        session_checklist: parse_checklist(&[
            "Export a rough mix of the track",
            "Choose a reference you love",
            "Note three things you want to change",
            "Test your headphones and microphone",
            "Check that screen sharing carries your DAW’s sound",
        ])?,
    })
}

fn parse_checklist(labels: &[&str]) -> Result<Vec<Line<1, 120>>, InvalidValue> {
    labels.iter().map(|label| label.parse()).collect()
}
