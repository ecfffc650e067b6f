"""Trains the photo classifier from random initialisation and writes it as ONNX with its labels."""

import argparse
import json
import time
from collections import Counter
from pathlib import Path

import torch
from torch.nn import functional

from augmentation import apply_cutmix, crop_randomly, jitter_colours, shuffle_channels
from labels import LABELS_BY_HEAD, NO_LABEL, SUBJECTS
from muon import Muon
from network import PlantNetwork
from photos import Photo, list_photos, load_centre_squares, load_stretched_images

BATCH_SIZE = 128
INFERENCE_SIZE = 128
EPOCH_SHARE_BY_IMAGE_SIZE = {64: 0.4, 96: 0.35, 128: 0.25}
WARM_UP_SHARE = 0.05
CUTMIX_PROBABILITY = 0.4
COMMON_GARDEN_PESTS = ["aphid", "caterpillar", "slug", "spider-mite"]
COMMON_GARDEN_PEST_WEIGHT = 1.5
UNRELATED_VIEW_COUNT = 16
FINE_TUNING_STEP_COUNT = 800


def get_sampling_weights(photos: list[Photo]) -> torch.Tensor:
    """Partly balances the classes, and samples common garden pests more often."""
    class_sizes = Counter(photo.label_indexes for photo in photos)
    common_indexes = {LABELS_BY_HEAD["creature"].index(label) for label in COMMON_GARDEN_PESTS}
    return torch.tensor([
        class_sizes[photo.label_indexes] ** -0.3 * (COMMON_GARDEN_PEST_WEIGHT if photo.label_indexes[2] in common_indexes else 1)
        for photo in photos
    ])


def calculate_loss(head_logits: tuple[torch.Tensor, ...], labels: torch.Tensor) -> torch.Tensor:
    return sum(
        functional.cross_entropy(logits, labels[:, index], ignore_index=NO_LABEL, label_smoothing=0.1, reduction="sum")
        for index, logits in enumerate(head_logits)
    ) / len(labels)


def calculate_batch_loss(network: PlantNetwork, images: torch.Tensor, labels: torch.Tensor) -> torch.Tensor:
    source_indexes, patch_share = torch.arange(len(labels)), 0.0
    if torch.rand(1) < CUTMIX_PROBABILITY:
        source_indexes, patch_share = apply_cutmix(images, labels[:, 0])
    head_logits = network(images.contiguous(memory_format=torch.channels_last))
    return (1 - patch_share) * calculate_loss(head_logits, labels) + patch_share * calculate_loss(head_logits, labels[source_indexes])


def train_network(photos: list[Photo], epoch_count: int) -> PlantNetwork:
    network = PlantNetwork().to(memory_format=torch.channels_last)
    optimizers = [
        Muon([weight for weight in network.parameters() if weight.ndim == 4], lr=0.06, momentum=0.9, weight_decay=0.02),
        torch.optim.AdamW([weight for weight in network.parameters() if weight.ndim != 4], lr=0.004, weight_decay=0.01),
    ]
    step_count = epoch_count * len(photos) // BATCH_SIZE

    def get_rate_factor(step: int) -> float:
        return min((step + 1) / (step_count * WARM_UP_SHARE), (1 - step / step_count) / (1 - WARM_UP_SHARE))

    schedulers = [torch.optim.lr_scheduler.LambdaLR(optimizer, get_rate_factor) for optimizer in optimizers]
    labels = torch.tensor([photo.label_indexes for photo in photos])
    sampling_weights = get_sampling_weights(photos)
    start_time = time.time()
    for image_size, epoch_share in EPOCH_SHARE_BY_IMAGE_SIZE.items():
        images, aspect_ratios = load_stretched_images(photos, image_size * 3 // 2)
        for step in range(int(step_count * epoch_share)):
            indexes = torch.multinomial(sampling_weights, BATCH_SIZE)
            batch = jitter_colours(crop_randomly(images[indexes], aspect_ratios[indexes], image_size))
            loss = calculate_batch_loss(network, batch, labels[indexes])
            network.zero_grad()
            loss.backward()
            for optimizer, scheduler in zip(optimizers, schedulers):
                optimizer.step()
                scheduler.step()
            if step % 100 == 0:
                print(f"size {image_size} step {step} loss {loss.item():.3f} {time.time() - start_time:.0f} s", flush=True)
    return network.eval()


@torch.no_grad()
def embed_views(network: PlantNetwork, photos: list[Photo]) -> tuple[torch.Tensor, torch.Tensor]:
    """Returns the embeddings and labels of one augmented view of each photo, and of several of each unrelated photo."""
    images, aspect_ratios = load_stretched_images(photos, INFERENCE_SIZE * 3 // 2)
    labels = torch.tensor([photo.label_indexes for photo in photos])
    is_unrelated = labels[:, 0] == SUBJECTS.index("other")
    view_indexes = torch.repeat_interleave(torch.where(is_unrelated, UNRELATED_VIEW_COUNT, 1))
    embeddings = []
    for indexes in view_indexes.split(BATCH_SIZE):
        batch = jitter_colours(crop_randomly(images[indexes], aspect_ratios[indexes], INFERENCE_SIZE))
        batch = shuffle_channels(batch, is_unrelated[indexes] & (torch.rand(len(indexes)) < 0.5))
        embeddings.append(network.embed_images(batch.contiguous(memory_format=torch.channels_last)))
    return torch.cat(embeddings), labels[view_indexes]


def fine_tune_heads(network: PlantNetwork, photos: list[Photo]) -> None:
    """Refits the heads on the frozen backbone, without class balancing and with more unrelated photos."""
    embeddings, labels = embed_views(network, photos)
    optimizer = torch.optim.AdamW(network.heads.parameters(), lr=0.002, weight_decay=0.01)
    scheduler = torch.optim.lr_scheduler.LinearLR(optimizer, 1, 0, FINE_TUNING_STEP_COUNT)
    for indexes in torch.randint(len(labels), (FINE_TUNING_STEP_COUNT, BATCH_SIZE)):
        optimizer.zero_grad()
        calculate_loss(tuple(head(embeddings[indexes]) for head in network.heads), labels[indexes]).backward()
        optimizer.step()
        scheduler.step()


def load_network(checkpoint_path: Path) -> PlantNetwork:
    network = PlantNetwork().to(memory_format=torch.channels_last)
    network.load_state_dict(torch.load(checkpoint_path))
    return network.eval()


@torch.no_grad()
def calibrate_heads(network: PlantNetwork, holdout_photos: list[Photo]) -> None:
    """Divides each head's weights by the temperature that minimises its holdout cross-entropy."""
    head_logits = network(load_centre_squares(holdout_photos, INFERENCE_SIZE))
    all_labels = torch.tensor([photo.label_indexes for photo in holdout_photos])
    for index, head_name in enumerate(LABELS_BY_HEAD):
        is_labelled = all_labels[:, index] != NO_LABEL
        logits, labels = head_logits[index][is_labelled], all_labels[is_labelled, index]
        temperature = min(torch.arange(0.4, 2, 0.02).tolist(), key=lambda value: functional.cross_entropy(logits / value, labels))
        network.heads[index].weight /= temperature
        network.heads[index].bias /= temperature
        accuracy = (logits.argmax(dim=1) == labels).float().mean()
        print(f"{head_name}: holdout top-1 {accuracy:.1%}, temperature {temperature:.2f}", flush=True)


def export_network(network: PlantNetwork, output_directory: Path) -> None:
    torch.onnx.export(
        network.to(memory_format=torch.contiguous_format),
        torch.zeros(1, 3, INFERENCE_SIZE, INFERENCE_SIZE),
        str(output_directory / "plant-classifier.onnx"),
        input_names=["image"],
        output_names=list(LABELS_BY_HEAD),
        dynamic_axes={"image": {0: "batch", 2: "height", 3: "width"}},
        dynamo=False,
    )
    (output_directory / "plant-classifier-labels.json").write_text(json.dumps(LABELS_BY_HEAD, indent=2) + "\n")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directory", type=Path, help="holds <dataset>/train/<class>/")
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--epochs", type=int, default=140)
    parser.add_argument("--checkpoint", type=Path, help="the checkpoint.pt of an earlier run; only the heads are then trained")
    parser.add_argument("--exclude", action="append", default=[], metavar="DATASET")
    arguments = parser.parse_args()

    torch.manual_seed(0)
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    photos = list_photos(arguments.photo_directory, arguments.exclude)
    training_photos = [photo for photo in photos if not photo.is_holdout]
    network = load_network(arguments.checkpoint) if arguments.checkpoint else train_network(training_photos, arguments.epochs)
    torch.save(network.state_dict(), arguments.output_directory / "checkpoint.pt")

    # Seeding again makes the fine-tuning the same with and without --checkpoint.
    torch.manual_seed(0)
    fine_tune_heads(network, training_photos)
    calibrate_heads(network, [photo for photo in photos if photo.is_holdout])
    export_network(network, arguments.output_directory)


if __name__ == "__main__":
    main()
