use chrono::TimeDelta;
use slowlight_server::{
    events::{Change, notify_change},
    jobs::{Job, enqueue_job},
};

use crate::support::{EventStream, TestApp};

#[tokio::test]
async fn rolled_back_change_is_not_announced() {
    let app = TestApp::spawn().await;
    let mut events = EventStream::open(app.get("/events")).await;

    let mut transaction = app.state.pool.begin().await.unwrap();
    notify_change(&mut *transaction, Change::Slots).await.unwrap();
    transaction.rollback().await.unwrap();
    notify_change(&app.state.pool, Change::Content).await.unwrap();

    assert_eq!(events.read_event().await.unwrap(), "content");
}

#[tokio::test]
async fn scheduled_change_is_announced_at_its_time() {
    let app = TestApp::spawn().await;
    let mut events = EventStream::open(app.get("/events")).await;
    let run_at = app.state.clock.now() + TimeDelta::minutes(5);
    enqueue_job(&mut app.state.pool.acquire().await.unwrap(), Job::Notify(Change::Content), run_at).await.unwrap();

    app.run_due_jobs().await;
    notify_change(&app.state.pool, Change::Slots).await.unwrap();
    app.clock.advance(TimeDelta::minutes(5));
    app.run_due_jobs().await;

    assert_eq!(events.read_event().await.unwrap(), "slots");
    assert_eq!(events.read_event().await.unwrap(), "content");
}

#[tokio::test]
async fn stream_resyncs_and_continues_after_the_database_connection_drops() {
    let app = TestApp::spawn().await;
    let mut events = EventStream::open(app.get("/events")).await;

    app.database.terminate_connections().await;
    assert_eq!(events.read_event().await.unwrap(), "resync");

    notify_change(&app.state.pool, Change::Slots).await.unwrap();
    assert_eq!(events.read_event().await.unwrap(), "slots");
}

#[tokio::test]
async fn shutdown_ends_open_streams() {
    let app = TestApp::spawn().await;
    let mut events = EventStream::open(app.get("/events")).await;

    app.state.shutdown.cancel();

    assert_eq!(events.read_event().await, None);
}
