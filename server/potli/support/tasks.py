from celery import shared_task

from potli.support.mail import send_unsent_messages


@shared_task
def send_help_messages() -> None:
    send_unsent_messages()
